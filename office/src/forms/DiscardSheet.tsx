import { Button, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ButtonRow } from '../components/ButtonRow';
import { Sheet } from '../components/Sheet';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';

export function DiscardSheet({
  onStay,
  onDiscard,
}: {
  onStay(): void;
  onDiscard(): void;
}): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <Sheet title={t.leaveTitle} onClose={onStay}>
      <Typography>{t.leaveHint}</Typography>
      <ButtonRow>
        <Button variant="text" color="error" onClick={onDiscard}>
          {t.leave}
        </Button>
        <Button onClick={onStay}>{t.stay}</Button>
      </ButtonRow>
    </Sheet>
  );
}
