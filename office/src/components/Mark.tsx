import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { colors } from '../theme/tokens';

const SEATS = [
  { radius: 25, count: 5 },
  { radius: 43, count: 8 },
].flatMap(({ radius, count }) =>
  Array.from({ length: count }, (_, seat) => {
    const angle = (Math.PI * seat) / (count - 1);
    return {
      cx: 50 + radius * Math.cos(angle),
      cy: 50 - radius * Math.sin(angle),
    };
  }),
);

interface MarkProps {
  width: number | string;
  speaker?: string;
}

/** A hemicycle of seats, in the text's colour, around one speaker. */
export function Mark({
  width,
  speaker = colors.accent,
}: MarkProps): ReactElement {
  return (
    <svg
      viewBox="0 0 100 61"
      width={width}
      fill="currentColor"
      style={{ flexShrink: 0 }}
      aria-hidden
    >
      {SEATS.map((seat, index) => (
        <circle key={index} {...seat} r={6.2} />
      ))}
      <circle cx={50} cy={50} r={10.5} fill={speaker} />
    </svg>
  );
}

/** The mark as a faint pattern in the corner of an indigo ground. */
export function Watermark({ width }: { width: number }): ReactElement {
  return (
    <Box
      sx={{
        position: 'absolute',
        display: 'flex',
        right: -width / 9,
        bottom: -width / 10,
        opacity: 0.09,
        pointerEvents: 'none',
      }}
    >
      <Mark width={width} speaker="currentColor" />
    </Box>
  );
}
