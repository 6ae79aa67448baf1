import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants';

export const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: spacing.sm },
  filter: { flex: 1 },
  applicant: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  words: { flex: 1 },
});
