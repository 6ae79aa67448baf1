import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants';

const SIDE = 108;

const STROKES = {
  good: 'M29 57l16 18 35-42',
  warn: 'M40 41c0-17 28-17 28 0 0 11-14 11-14 23M54 80v.1',
  bad: 'M36 36l36 36M72 36L36 72',
};

/** A tick, question mark or cross, heavier than the icon font's so that it reads at arm's length. */
export function VerdictMark({
  tone,
}: {
  tone: keyof typeof STROKES;
}): ReactElement {
  return (
    <Svg aria-hidden width={SIDE} height={SIDE} style={styles.mark}>
      <Circle cx={SIDE / 2} cy={SIDE / 2} r={SIDE / 2} fill={colors.white} />
      <Path
        d={STROKES[tone]}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  mark: { alignSelf: 'center', flexShrink: 0 },
});
