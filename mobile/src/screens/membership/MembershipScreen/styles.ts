import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  years: { gap: spacing.sm },
  year: { padding: spacing.md, borderWidth: 2, borderColor: colors.fill },
  chosenYear: {
    borderColor: colors.primary,
    backgroundColor: colors.highlight,
  },
  dateBox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: { flex: 1 },
  wheels: { alignSelf: 'center' },
});
