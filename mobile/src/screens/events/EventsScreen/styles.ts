import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: spacing.sm },
  filter: { flex: 1 },
  invitation: { flexGrow: 1 },
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  date: {
    minWidth: 56,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radius.panel,
    backgroundColor: colors.infoTint,
  },
  month: { textTransform: 'uppercase' },
  words: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
