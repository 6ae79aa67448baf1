import { Stack, type StackProps } from '@mui/material';
import type { ReactElement } from 'react';

interface RowProps extends Pick<
  StackProps,
  'children' | 'spacing' | 'role' | 'aria-label'
> {
  align?: 'center' | 'flex-start' | 'flex-end';
  justify?: 'space-between' | 'flex-end' | 'center';
  wrap?: boolean;
}

export function Row({
  align = 'center',
  justify,
  wrap,
  spacing = 1.5,
  ...rest
}: RowProps): ReactElement {
  return (
    <Stack
      direction="row"
      spacing={spacing}
      sx={{
        alignItems: align,
        justifyContent: justify,
        flexWrap: wrap ? 'wrap' : 'nowrap',
        '& > div': { minWidth: 0 },
        '& > svg': { flexShrink: 0 },
      }}
      {...rest}
    />
  );
}
