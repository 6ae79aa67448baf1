import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radius } from '../../constants';
import { useEased } from '../../hooks/useEased';
import { Touchable } from '../controls/Touchable';
import { RowBody, type RowProps } from './RowBody';

interface Props extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB = 24;
const TRAVEL = 20;

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const translateX = useEased(value ? TRAVEL : 0);
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
    >
      <RowBody {...row}>
        <View style={[styles.track, value && styles.on]}>
          <Animated.View
            style={[styles.thumb, { transform: [{ translateX }] }]}
          />
        </View>
      </RowBody>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 3,
    paddingRight: 3 + TRAVEL,
    borderRadius: radius.round,
    backgroundColor: colors.control,
  },
  on: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
});
