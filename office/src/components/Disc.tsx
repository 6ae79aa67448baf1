import { Avatar } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { fontSizes, tones, type Tone } from '../theme/tokens';

interface DiscProps {
  tone?: Tone;
  size?: number;
  /** An icon or initials. */
  children: ReactNode;
}

export function Disc({
  tone = 'info',
  size = 40,
  children,
}: DiscProps): ReactElement {
  return (
    <Avatar
      aria-hidden
      sx={{
        width: size,
        height: size,
        color: tones[tone].ink,
        bgcolor: tones[tone].tint,
        fontSize: fontSizes.small,
        fontWeight: 700,
        svg: { width: '50%', height: '50%' },
      }}
    >
      {children}
    </Avatar>
  );
}
