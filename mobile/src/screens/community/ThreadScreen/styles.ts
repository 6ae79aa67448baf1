import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants';

export const REPLY_AVATAR = 34;

export const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
  loading: { padding: spacing.lg },
  opening: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // The menu's dots line up with the margin, and its target reaches past it.
  postHead: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  repliesHead: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  reply: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  replyBody: {
    gap: spacing.sm,
    marginTop: -6,
    marginLeft: REPLY_AVATAR + spacing.md,
  },
});
