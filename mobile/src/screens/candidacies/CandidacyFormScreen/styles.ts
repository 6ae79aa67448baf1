import { StyleSheet } from 'react-native';
import { colors, CONTROL_HEIGHT, radius, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginTop: spacing.sm },
  box: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
  },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  words: { flex: 1 },
  upload: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  retry: { alignSelf: 'flex-start', marginTop: spacing.xs },
  sources: {
    flexDirection: 'row',
    borderRadius: radius.panel,
    backgroundColor: colors.fill,
  },
  afterFiles: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  missing: { backgroundColor: colors.badTint },
  source: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  unavailable: { opacity: 0.45 },
  sourceLabel: { flexShrink: 1 },
});
