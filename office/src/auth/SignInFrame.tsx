import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Mark, Watermark } from '../components/Mark';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { LanguageSwitch } from '../layout/LanguageSwitch';
import { colors, fontSizes, radii } from '../theme/tokens';

export function SignInFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <Stack
      component="main"
      direction={{ lg: 'row' }}
      spacing={{ xs: 4, lg: 16 }}
      sx={{
        position: 'relative',
        overflow: 'clip',
        flexShrink: 0,
        minHeight: '100dvh',
        p: 2,
        alignItems: 'center',
        justifyContent: 'center',
        color: colors.onBrand,
        bgcolor: colors.welcome,
      }}
    >
      <Watermark width={720} />
      <Stack sx={{ alignItems: 'center' }}>
        <Mark width={168} />
        <Typography
          sx={{
            mt: 3,
            fontSize: fontSizes.display,
            fontWeight: 800,
            lineHeight: 1.25,
          }}
        >
          Arengo
        </Typography>
        <Typography
          sx={{ mb: 2, fontSize: fontSizes.lead, color: colors.onBrandSoft }}
        >
          {t.office}
        </Typography>
        <LanguageSwitch />
      </Stack>
      <Box
        sx={{
          position: 'relative',
          width: '100%',
          maxWidth: 440,
          p: { xs: 3, sm: 4 },
          borderRadius: radii.sheet,
          color: colors.text,
          bgcolor: colors.page,
        }}
      >
        {children}
      </Box>
    </Stack>
  );
}
