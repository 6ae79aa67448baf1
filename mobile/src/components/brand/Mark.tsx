import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, type ColorName } from '../../constants';

const SEATS = [
  [25, 50],
  [32.3, 32.3],
  [50, 25],
  [67.7, 32.3],
  [75, 50],
  [7, 50],
  [11.3, 31.3],
  [23.2, 16.4],
  [40.4, 8.1],
  [59.6, 8.1],
  [76.8, 16.4],
  [88.7, 31.3],
  [93, 50],
] as const;

interface Props {
  width: number;
  seats?: ColorName;
  speaker?: ColorName;
}

/** A hemicycle of seats around one speaker. */
export function Mark({
  width,
  seats = 'white',
  speaker = 'accent',
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.61} viewBox="0 0 100 61">
        {SEATS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={6.2} fill={colors[seats]} />
        ))}
        <Circle cx={50} cy={50} r={10.5} fill={colors[speaker]} />
      </Svg>
    </View>
  );
}
