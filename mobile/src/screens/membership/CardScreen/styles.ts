import { StyleSheet } from 'react-native';
import { colors, radius, shadows, spacing } from '../../../constants';

export const FACE_PADDING = 20;

export const styles = StyleSheet.create({
  shadow: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: radius.large,
    boxShadow: shadows.raised,
  },
  face: {
    gap: 20,
    padding: FACE_PADDING,
    borderRadius: radius.large,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rest: { flex: 1 },
  holder: { gap: 6 },
  numberRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  number: { letterSpacing: 1 },
  blankHolder: { marginTop: 2 * spacing.xxl },
  signIn: { alignSelf: 'center' },
  benefits: { gap: spacing.md, paddingVertical: spacing.xs },
  skeleton: {
    height: 460,
    borderRadius: radius.large,
    backgroundColor: colors.divider,
  },
});
