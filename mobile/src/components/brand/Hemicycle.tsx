import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Mark } from './Mark';

interface Props extends Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'> {
  width: number;
}

/** The mark as a faint backdrop, running off the edge of a dark parent that hides its overflow. */
export function Hemicycle({ width, ...position }: Props): ReactElement {
  return (
    <View style={[styles.backdrop, position]}>
      <Mark width={width} speaker="white" />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', opacity: 0.12, pointerEvents: 'none' },
});
