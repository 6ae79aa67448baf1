import type { InputOf } from '@arengo/contract/core';
import { retryRefund } from '@arengo/contract/payments';
import {
  STATUS_NAMES,
  listPayments,
  paymentStateOf,
  type ListedPayment,
  type PaymentState,
} from '@arengo/contract/people';
import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { IoCashOutline, IoCheckmarkDoneOutline } from 'react-icons/io5';
import { usePagedList, useWrite } from '../../api/hooks';
import { TaskButton } from '../../components/TaskButton';
import { Badge } from '../../components/Badge';
import { DataTable, type Column } from '../../components/DataTable';
import { Paged } from '../../components/Paged';
import { PersonName } from '../../components/PersonName';
import { EmptyState } from '../../components/states';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import type { Tone } from '../../theme/tokens';
import { paymentTexts } from './texts';

const TONES: Record<PaymentState, Tone> = {
  created: 'info',
  succeeded: 'good',
  failed: 'plain',
  refund_owed: 'warn',
  refunded: 'plain',
};

function Status({ payment }: { payment: ListedPayment }): ReactElement {
  const t = useTexts(paymentTexts);
  const names = useTexts(STATUS_NAMES);
  const write = useWrite();
  const notify = useNotify();
  const state = paymentStateOf(payment);
  if (state !== 'refund_owed' || !payment.refund_error)
    return <Badge tone={TONES[state]}>{names.payment[state]}</Badge>;

  async function retry(): Promise<void> {
    const { status } = await write(retryRefund, { params: { id: payment.id } });
    if (status === 'refunded') notify(t.refunded);
    else notify(t.stillFailing, { type: 'error' });
  }
  return (
    <Stack spacing={0.75} sx={{ maxWidth: 240, alignItems: 'flex-start' }}>
      <Badge tone="bad">{t.refundFailed}</Badge>
      <Typography variant="body2" color="textSecondary">
        {t.technicalDetail} <span lang="en">{payment.refund_error}</span>
        <br />
        {t.reference(payment.id)}
      </Typography>
      <TaskButton size="small" run={retry}>
        {t.retry}
      </TaskButton>
    </Stack>
  );
}

export function PaymentList(
  query: InputOf<typeof listPayments>['query'],
): ReactElement {
  const t = useTexts(paymentTexts);
  const common = useTexts(commonTexts);
  const names = useTexts(STATUS_NAMES);
  const format = useFormat();
  const list = usePagedList(listPayments, { query });

  const payer: Column<ListedPayment> = {
    heading: t.payer,
    cell: (payment) => (
      <PersonName id={payment.user_id} name={payment.payer_name} />
    ),
  };
  const columns: Column<ListedPayment>[] = [
    {
      heading: t.date,
      onPhone: 'stacked',
      minor: true,
      width: 170,
      cell: ({ created_at }) => format.instant(created_at, 'fullTime'),
    },
    ...(query.user_id ? [] : [payer]),
    {
      heading: t.purpose,
      cell: ({ purpose, subject, provider }) => (
        <>
          {purpose === 'ticket'
            ? subject
            : `${names.purpose[purpose]} ${subject}`}
          <Typography variant="body2" color="textSecondary">
            {names.provider[provider]}
          </Typography>
        </>
      ),
    },
    { heading: common.status, cell: (payment) => <Status payment={payment} /> },
    {
      heading: t.amount,
      onPhone: 'beside',
      align: 'right',
      cell: (payment) => <b>{format.money(payment.amount_cents)}</b>,
    },
  ];

  const empty =
    query.show === 'refund_failing' ? (
      <EmptyState
        icon={IoCheckmarkDoneOutline}
        tone="good"
        title={t.noneFailing}
        hint={t.noneFailingHint}
      />
    ) : (
      <EmptyState icon={IoCashOutline} title={t.none} hint={t.noneHint} />
    );
  return (
    <Paged list={list} empty={empty}>
      {(items) => <DataTable label={t.area} items={items} columns={columns} />}
    </Paged>
  );
}
