import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components';
import { spacing } from '../../constants';
import { useIsOnline } from '../../hooks/useConnection';

type Action = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'busy'>;

interface Props {
  lesser: Action;
  main: Action;
  disabled?: boolean;
}

/** Two writes side by side, which offline say why once. With large text they stack. */
export function ActionPair({ lesser, main, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUnavailable = disabled || !isOnline;
  return (
    <>
      <View style={styles.pair}>
        <Button
          {...lesser}
          variant="soft"
          disabled={isUnavailable}
          style={styles.lesser}
        />
        <Button {...main} disabled={isUnavailable} style={styles.main} />
      </View>
      {!isOnline && (
        <Text variant="caption" color="muted" centered>
          {t('common.offline.needsConnection')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  lesser: { flexGrow: 1 },
  main: { flexGrow: 6 },
});
