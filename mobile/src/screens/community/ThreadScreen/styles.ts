import { StyleSheet } from 'react-native';
import {
  colors,
  radius,
  spacing,
  TOUCH_TARGET,
  typography,
} from '../../../constants';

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
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: radius.large,
    color: colors.text,
  },
  send: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  unavailable: { opacity: 0.45 },
});
