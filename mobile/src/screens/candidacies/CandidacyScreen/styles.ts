import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  applicant: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: 2,
  },
  words: { flex: 1 },
  timeline: { gap: 0 },
  step: { flexDirection: 'row', gap: 14 },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 5 },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  dotAhead: { borderWidth: 2, borderColor: colors.control },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  beforeNext: { paddingBottom: 14 },
  note: { minHeight: 96 },
});
