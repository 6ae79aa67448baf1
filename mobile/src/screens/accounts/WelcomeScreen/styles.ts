import { StyleSheet } from 'react-native';
import { colors, CONTROL_HEIGHT, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.welcome },
  content: { flexGrow: 1, paddingHorizontal: 28, paddingVertical: spacing.sm },
  brand: {
    flexGrow: 5,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  mark: { marginBottom: spacing.xl },
  ways: { gap: spacing.md },
  apple: { height: CONTROL_HEIGHT },
  busy: { opacity: 0.65 },
  links: { flexGrow: 1, paddingTop: spacing.sm },
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
});
