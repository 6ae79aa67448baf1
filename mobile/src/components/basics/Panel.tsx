import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tones, type Tone } from '../../constants';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  title?: string;
  message?: string;
  /** Turns the grey panel into a coloured banner. */
  tone?: Tone;
  children?: ReactNode;
}

export function Panel({
  icon,
  title,
  message,
  tone,
  children,
}: Props): ReactElement {
  const { ink, tint = colors.fill } = tone ? tones[tone] : {};
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.panel, { backgroundColor: tint }]}
    >
      {icon && <Icon name={icon} color={ink} />}
      <View style={styles.words}>
        {title ? (
          <Text variant="bodyStrong" color={ink}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" color={ink ?? 'textSoft'}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.panel,
  },
  words: { flex: 1, gap: 2 },
});
