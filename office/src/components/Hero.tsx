import { Stack, Typography, styled } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { colors, radii } from '../theme/tokens';
import { Watermark } from './Mark';

export const BrandGround = styled('div')({
  position: 'relative',
  overflow: 'hidden',
  padding: 24,
  borderRadius: radii.sheet,
  color: colors.onBrand,
  backgroundColor: colors.primary,
  backgroundImage: `linear-gradient(120deg, ${colors.primary} 35%, ${colors.violet})`,
});

interface HeroProps {
  kicker: string;
  title: string;
  /** A row of badges. */
  children: ReactNode;
}

/** The heading of a page about one event or one person. */
export function Hero({ kicker, title, children }: HeroProps): ReactElement {
  return (
    <BrandGround>
      <Watermark width={300} />
      <Stack spacing={0.75}>
        <Typography variant="subtitle2" sx={{ color: colors.onBrandAccent }}>
          {kicker}
        </Typography>
        <Typography variant="h1" sx={{ mb: 0.75 }}>
          {title}
        </Typography>
        {children}
      </Stack>
    </BrandGround>
  );
}
