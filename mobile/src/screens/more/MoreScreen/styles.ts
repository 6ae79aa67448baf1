import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  identity: { flex: 1, gap: 2 },
  roles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: spacing.xs,
  },
  invitation: {
    gap: spacing.sm,
    padding: 20,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.notice,
  },
  invitationAction: { marginTop: spacing.sm },
  colophon: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
