import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  radius,
  spacing,
  TOUCH_TARGET,
  type ColorName,
} from '../../constants';
import { useBusy } from '../../hooks/useBusy';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** All that a screen reader says, so it should include the count. */
  label: string;
  onPress: () => unknown;
  /** White by default, for the header. */
  color?: ColorName;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'white',
  count = 0,
  disabled,
}: Props): ReactElement {
  const [press, isBusy] = useBusy(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={press}
      style={[styles.button, disabled && styles.unavailable]}
    >
      <Icon name={icon} size={24} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="captionStrong" color="white" allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unavailable: { opacity: 0.45 },
  count: {
    position: 'absolute',
    top: 3,
    right: 3,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
