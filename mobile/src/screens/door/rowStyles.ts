import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';

/** Words at the left and an action at the right, as in each of the door's lists. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  ruled: {
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  words: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
