import { Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { radii, tones, type Tone } from '../theme/tokens';

export function Badge({
  tone,
  children,
}: {
  tone: Tone;
  children: ReactNode;
}): ReactElement {
  return (
    <Typography
      component="span"
      variant="caption"
      sx={{
        display: 'inline-flex',
        alignItems: 'center',
        gap: 0.75,
        px: 1.25,
        py: 0.5,
        borderRadius: radii.badge,
        whiteSpace: 'nowrap',
        color: tones[tone].ink,
        bgcolor: tones[tone].tint,
        '&::before': {
          content: '""',
          width: 6,
          height: 6,
          borderRadius: '50%',
          bgcolor: 'currentColor',
        },
      }}
    >
      {children}
    </Typography>
  );
}
