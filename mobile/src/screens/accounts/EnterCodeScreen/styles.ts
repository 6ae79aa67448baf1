import { StyleSheet } from 'react-native';
import { colors, spacing, typography } from '../../../constants';

export const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  refused: { borderColor: colors.bad },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // iOS gives no touches to a view that is any fainter. It hides the caret
    // too, which `caretHidden` would do at the price of Android's Paste.
    opacity: 0.02,
    color: colors.transparent,
    // Safari zooms in on a smaller one.
    fontSize: typography.body.fontSize,
  },
  pause: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
