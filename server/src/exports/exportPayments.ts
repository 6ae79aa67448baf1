import { exportPayments } from '@arengo/contract/exports';
import { paymentStateOf } from '@arengo/contract/people';
import type { PaymentRow } from '../payments/tables';
import { pageOfPayments } from '../people/listPayments';
import { route } from '../platform/http/route';
import { sendSpreadsheet, type Column } from './spreadsheet';

const COLUMNS: Column<PaymentRow>[] = [
  { en: 'Date', it: 'Data', cell: (row) => row.created_at },
  { en: 'Payer', it: 'Pagato da', cell: (row) => row.payer_name },
  { en: 'Tax code', it: 'Codice fiscale', cell: (row) => row.payer_tax_code },
  { en: 'Kind', it: 'Tipo', cell: (row, names) => names.purpose[row.purpose] },
  { en: 'Event or year', it: 'Evento o anno', cell: (row) => row.subject },
  {
    en: 'Method',
    it: 'Metodo',
    cell: (row, names) => names.provider[row.provider],
  },
  { en: 'Amount (EUR)', it: 'Importo (EUR)', cell: (row) => row.amount_cents },
  {
    en: 'Status',
    it: 'Stato',
    cell: (row, names) => names.payment[paymentStateOf(row)],
  },
  { en: 'Paid on', it: 'Pagato il', cell: (row) => row.paid_at },
  { en: 'Refunded on', it: 'Rimborsato il', cell: (row) => row.refunded_at },
  { en: 'Reference', it: 'Riferimento', cell: (row) => row.id },
  {
    en: 'Gateway’s reference',
    it: 'Riferimento del gateway',
    cell: (row) => row.provider_ref,
  },
];

export const exportPaymentsRoute = route(exportPayments, (context, call) =>
  sendSpreadsheet(context, call, {
    about: { list: 'payments' },
    columns: COLUMNS,
    readPage: (page) => pageOfPayments(context.db, { ...call.query, ...page }),
  }),
);
