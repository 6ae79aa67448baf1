import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants';

export const styles = StyleSheet.create({
  byline: { marginRight: spacing.xxl, marginBottom: spacing.xs },
  menu: { position: 'absolute', top: 15, right: 6 },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
  },
  count: { flex: 1 },
});
