import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../../constants';

export const styles = StyleSheet.create({
  article: { gap: spacing.lg, paddingBottom: spacing.xl },
  picture: { borderRadius: radius.card },
  headline: { gap: 6 },
});
