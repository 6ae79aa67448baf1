import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../constants';
import { Avatar } from '../basics/Avatar';
import type { IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The next step. */
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <Avatar icon={icon} tone={tone} size={72} />
      <View style={styles.words}>
        <Text role="heading" variant="heading" color="primary" centered>
          {title}
        </Text>
        <Text color="textSoft" centered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  words: { maxWidth: 280, gap: spacing.sm },
  action: { minWidth: 160, maxWidth: '100%', marginTop: spacing.xs },
});
