import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { EmptyState } from '../components/states';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';

export function Crashed(): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <EmptyState
      icon={IoAlertCircleOutline}
      tone="bad"
      title={t.crashed}
      hint={t.crashedHint}
      action={
        <Button onClick={() => window.location.reload()}>{t.reload}</Button>
      }
    />
  );
}
