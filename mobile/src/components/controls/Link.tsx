import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  TOUCH_TARGET,
  type ColorName,
  type TextVariant,
} from '../../constants';
import { useBusy } from '../../hooks/useBusy';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => unknown;
  /** `button` for one that acts where it stands and leads nowhere. */
  role?: 'link' | 'button';
  color?: ColorName;
  variant?: TextVariant;
  centered?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Link({
  label,
  onPress,
  role = 'link',
  color = 'primary',
  variant = 'bodyStrong',
  centered,
  disabled = false,
  style,
}: Props): ReactElement {
  const [press, isBusy] = useBusy(onPress);
  const isUnavailable = disabled || isBusy;
  return (
    <Touchable
      role={role}
      disabled={isUnavailable}
      onPress={press}
      style={[styles.target, isUnavailable && styles.unavailable, style]}
    >
      <Text
        variant={variant}
        color={color}
        centered={centered}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  unavailable: { opacity: 0.45 },
  label: { textDecorationLine: 'underline' },
});
