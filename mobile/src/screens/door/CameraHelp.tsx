import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { Button, Icon, Text } from '../../components';
import { spacing } from '../../constants';

interface Props {
  state: 'denied' | 'blocked' | 'broken';
  onTryAgain(): unknown;
}

export function CameraHelp({ state, onTryAgain }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.help}>
      <Icon name="camera-outline" size={44} color="white" />
      <Text role="heading" variant="heading" color="white" centered>
        {t(
          state === 'broken'
            ? 'door.camera.brokenTitle'
            : 'door.camera.offTitle',
        )}
      </Text>
      <Text color="white" centered>
        {t(`door.camera.${state}.message`)}
      </Text>
      <Button
        variant="white"
        label={t(`door.camera.${state}.action`)}
        onPress={
          state === 'blocked' ? () => Linking.openSettings() : onTryAgain
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  help: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
