import { Box, Button, GlobalStyles } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import {
  Link,
  NavigationType,
  useBeforeUnload,
  useBlocker,
} from 'react-router-dom';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { colors } from '../theme/tokens';
import { DiscardSheet } from './DiscardSheet';
import { FormButtons } from './Form';

/**
 * The buttons of a form that fills a page, always in view. It asks before typed
 * text is left behind; after saving, leave with `replace`, which it lets through.
 */
export function FormFooter({
  submit,
  backTo,
}: {
  submit?: string;
  backTo: string;
}): ReactElement {
  const t = useTexts(commonTexts);
  const { isDirty } = useFormState();
  const blocker = useBlocker(
    ({ historyAction }) => isDirty && historyAction !== NavigationType.Replace,
  );
  useBeforeUnload((unload) => isDirty && unload.preventDefault());
  return (
    <Box
      sx={{
        position: 'sticky',
        bottom: 0,
        zIndex: 2,
        py: 1.5,
        mx: -0.5,
        bgcolor: colors.page,
        borderTop: `1px solid ${colors.border}`,
      }}
    >
      {/* Keeps the focused field out from under the bars. */}
      <GlobalStyles styles={{ html: { scrollPaddingBlock: 110 } }} />
      <FormButtons submit={submit ?? t.save}>
        <Button component={Link} to={backTo} color="secondary">
          {t.goBack}
        </Button>
      </FormButtons>
      {blocker.state === 'blocked' && (
        <DiscardSheet onStay={blocker.reset} onDiscard={blocker.proceed} />
      )}
    </Box>
  );
}
