import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  messages: { gap: spacing.lg, padding: spacing.lg },
  bubble: {
    maxWidth: '88%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.large,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  team: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.infoTint,
  },
  close: { alignItems: 'center' },
});
