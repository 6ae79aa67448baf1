import { Box, Button, GlobalStyles } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Link } from 'react-router-dom';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { colors } from '../theme/tokens';
import { FormButtons } from './Form';
import { LeaveGuard } from './LeaveGuard';

/** The buttons of a form that fills a page, always in view. */
export function FormFooter({
  submit,
  backTo,
}: {
  submit?: string;
  backTo: string;
}): ReactElement {
  const t = useTexts(commonTexts);
  const { isDirty } = useFormState();
  return (
    <Box
      sx={{
        position: 'sticky',
        bottom: 0,
        zIndex: 2,
        py: 1.5,
        px: 0.5,
        mx: -0.5,
        bgcolor: colors.page,
        borderTop: `1px solid ${colors.border}`,
      }}
    >
      {/* Keeps the focused field out from under the bars. */}
      <GlobalStyles
        styles={{ 'input, textarea, select': { scrollMarginBlock: 120 } }}
      />
      <FormButtons submit={submit ?? t.save}>
        <Button component={Link} to={backTo} color="secondary">
          {t.goBack}
        </Button>
      </FormButtons>
      {isDirty && <LeaveGuard />}
    </Box>
  );
}
