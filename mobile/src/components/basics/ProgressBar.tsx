import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
}

export function ProgressBar({ value, label }: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.infoTint,
  },
  filled: {
    height: '100%',
    borderRadius: radius.round,
    backgroundColor: colors.violet,
  },
});
