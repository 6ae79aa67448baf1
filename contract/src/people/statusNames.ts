import type { Localized } from '../core';
import type { Standing } from '../membership';
import type { Payment, PaymentPurpose, PaymentStatus } from '../payments';
import type { TicketStatus } from '../tickets';

export type PaymentState = PaymentStatus | 'refund_owed';

export function paymentStateOf({
  status,
  refund_reason,
}: Pick<Payment, 'status' | 'refund_reason'>): PaymentState {
  return status === 'succeeded' && refund_reason ? 'refund_owed' : status;
}

export interface StatusNames {
  ticket: Record<TicketStatus, string>;
  membership: Record<Standing, string>;
  payment: Record<PaymentState, string>;
  purpose: Record<PaymentPurpose, string>;
  provider: Record<Payment['provider'], string>;
}

/** The same words in the office's lists and in the spreadsheets made from them. */
export const STATUS_NAMES: Localized<StatusNames> = {
  en: {
    ticket: {
      pending_payment: 'Awaiting payment',
      valid: 'Valid',
      checked_in: 'Checked in',
      cancelled: 'Cancelled',
      refunded: 'Refunded',
    },
    membership: {
      pending_payment: 'Awaiting payment',
      active: 'Active',
      coming: 'Paid ahead',
      expired: 'Expired',
      revoked: 'Revoked',
    },
    payment: {
      created: 'In progress',
      succeeded: 'Paid',
      failed: 'Failed',
      refund_owed: 'Refund owed',
      refunded: 'Refunded',
    },
    purpose: { membership: 'Membership', ticket: 'Ticket' },
    provider: { card: 'Card', wallet: 'Wallet', desk: 'Desk or transfer' },
  },
  it: {
    ticket: {
      pending_payment: 'Da pagare',
      valid: 'Valido',
      checked_in: 'Ingresso registrato',
      cancelled: 'Annullato',
      refunded: 'Rimborsato',
    },
    membership: {
      pending_payment: 'Da pagare',
      active: 'Attiva',
      coming: 'Pagata in anticipo',
      expired: 'Scaduta',
      revoked: 'Revocata',
    },
    payment: {
      created: 'In corso',
      succeeded: 'Pagato',
      failed: 'Non riuscito',
      refund_owed: 'Da rimborsare',
      refunded: 'Rimborsato',
    },
    purpose: { membership: 'Iscrizione', ticket: 'Biglietto' },
    provider: { card: 'Carta', wallet: 'Wallet', desk: 'In sede o bonifico' },
  },
};
