import { MARK } from '@arengo/contract/core';
import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { colors } from '../theme/tokens';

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
      viewBox={`0 0 ${MARK.width} ${MARK.height}`}
      width={width}
      fill="currentColor"
      style={{ flexShrink: 0 }}
      aria-hidden
    >
      {MARK.seats.map((seat, index) => (
        <circle key={index} {...seat} />
      ))}
      <circle {...MARK.speaker} fill={speaker} />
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
