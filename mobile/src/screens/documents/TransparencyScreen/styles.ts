import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  year: {
    minWidth: 58,
    alignItems: 'center',
    marginVertical: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.infoTint,
  },
  documents: { flex: 1 },
  underRow: { paddingBottom: spacing.md },
});
