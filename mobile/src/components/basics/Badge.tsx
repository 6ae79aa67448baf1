import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tones, type Tone } from '../../constants';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: Props): ReactElement {
  const { ink, tint } = tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        <View style={[styles.dot, { backgroundColor: colors[ink] }]} />
        <Text variant="captionStrong" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps its own width in a column and its parent's alignment in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  label: { flexShrink: 1 },
});
