import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  facts: { gap: 14 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  gauge: { paddingTop: 6 },
  description: { gap: spacing.sm },
  // With large text the button takes a line of its own.
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.xl,
  },
  price: { minWidth: 56, minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
  action: { flexGrow: 1, flexBasis: 170 },
});
