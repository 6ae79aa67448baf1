import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, shadows, spacing } from '../../constants';
import { Touchable } from '../controls/Touchable';

interface Props {
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, children }: Props): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.page,
    boxShadow: shadows.card,
  },
});
