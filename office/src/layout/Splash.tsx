import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { Mark } from '../components/Mark';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { colors } from '../theme/tokens';

export function Splash(): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <Box
      role="progressbar"
      aria-label={t.loading}
      sx={{
        display: 'grid',
        placeItems: 'center',
        height: '100dvh',
        color: colors.primary,
      }}
    >
      <Mark width={96} />
    </Box>
  );
}
