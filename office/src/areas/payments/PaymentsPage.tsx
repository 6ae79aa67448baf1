import { exportPayments } from '@arengo/contract/exports';
import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Chips, useChoice } from '../../components/Chips';
import { ExportButton } from '../../components/ExportButton';
import { Page } from '../../components/Page';
import { useTexts } from '../../i18n/language';
import { PaymentList } from './PaymentList';
import { paymentTexts } from './texts';

export function PaymentsPage(): ReactElement {
  const t = useTexts(paymentTexts);
  const show = useChoice('show', [
    'all',
    'succeeded',
    'refunded',
    'failed',
    'refund_failing',
  ]);
  return (
    <Page
      title={t.area}
      actions={
        <ExportButton
          endpoint={exportPayments}
          input={{ query: { show: show.value } }}
          name={t.file}
        />
      }
    >
      <Chips choice={show} names={t.show} />
      {show.value === 'refund_failing' && (
        <Typography color="textSecondary">{t.failingHint}</Typography>
      )}
      <PaymentList show={show.value} />
    </Page>
  );
}
