import { Box, type Breakpoint } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface ColumnsProps {
  /** Each column's share of the width. */
  shares?: number[];
  /** On a narrower screen the columns stack. */
  from?: Breakpoint;
  children: ReactNode;
}

export function Columns({
  shares = [1, 1],
  from = 'sm',
  children,
}: ColumnsProps): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        gap: 2.5,
        gridTemplateColumns: {
          xs: 'minmax(0, 1fr)',
          [from]: shares.map((share) => `minmax(0, ${share}fr)`).join(' '),
        },
      }}
    >
      {children}
    </Box>
  );
}
