import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  words: { flex: 1, gap: spacing.xs },
  thumbnail: {
    width: 72,
    height: 72,
    borderRadius: radius.panel,
    backgroundColor: colors.infoTint,
  },
});
