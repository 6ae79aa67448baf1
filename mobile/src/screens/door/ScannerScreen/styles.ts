import { StyleSheet } from 'react-native';
import {
  TOUCH_TARGET,
  colors,
  radius,
  spacing,
  typography,
} from '../../../constants';

export const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '55%',
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.page,
  },
  content: { gap: 10, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // A phone clips nested text to the line height of the text around it.
  tally: { flexShrink: 1, lineHeight: typography.title.lineHeight },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grows: { flex: 1 },
  shrinks: { flexShrink: 1 },
  shortcuts: { flexDirection: 'row', paddingVertical: spacing.xs },
  shortcut: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
