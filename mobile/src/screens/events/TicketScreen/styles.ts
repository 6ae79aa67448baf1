import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../constants';

const INSET = 20;
const NOTCH = 24;

export const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 420, alignSelf: 'center', gap: 10 },
  paper: { borderRadius: radius.large, backgroundColor: colors.white },
  blank: { padding: INSET },
  stub: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: INSET,
    paddingRight: spacing.md,
    paddingBottom: spacing.lg,
  },
  words: { flex: 1, gap: 2 },
  kind: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // No taller than its line: the notches overhang, above the code's white square.
  perforation: {
    zIndex: 1,
    height: 2,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -NOTCH / 2,
  },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  tear: { flex: 1 },
  missing: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: INSET,
    paddingVertical: spacing.xxl,
  },
  foot: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: INSET,
    paddingBottom: INSET,
  },
  holder: { flex: 1, gap: 3 },
  standing: { maxWidth: '60%', alignItems: 'flex-end', gap: 2 },
});
