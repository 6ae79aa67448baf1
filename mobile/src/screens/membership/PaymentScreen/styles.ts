import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  waiting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  spinner: {
    marginBottom: spacing.sm,
    padding: 18,
    borderRadius: radius.round,
    backgroundColor: colors.infoTint,
  },
  assurance: { flexDirection: 'row', gap: spacing.sm },
  rest: { flex: 1 },
  instructions: { gap: spacing.sm },
});
