import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  reasons: {
    gap: spacing.xs,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.fill,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
  },
  decisions: { flexDirection: 'row', gap: spacing.md },
  decision: { flex: 1 },
});
