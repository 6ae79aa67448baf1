import { MARK } from '@arengo/contract/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, type ColorName } from '../../constants';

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
      <Svg
        width={width}
        height={(width * MARK.height) / MARK.width}
        viewBox={`0 0 ${MARK.width} ${MARK.height}`}
      >
        {MARK.seats.map((seat) => (
          <Circle key={seat.cx} {...seat} fill={colors[seats]} />
        ))}
        <Circle {...MARK.speaker} fill={colors[speaker]} />
      </Svg>
    </View>
  );
}
