import { defineProblems } from '../core';

export const paymentProblems = defineProblems({
  nothing_to_pay: {
    status: 409,
    en: 'There is nothing left to pay for this.',
    it: 'Non c’è più nulla da pagare.',
  },
  payment_processing: {
    status: 409,
    en: 'The bank is already processing this payment. Wait for its answer.',
    it: 'La banca sta già elaborando questo pagamento. Attendi l’esito.',
  },
  online_payments_off: {
    status: 409,
    en: 'Online payments are not set up.',
    it: 'I pagamenti online non sono attivi.',
  },
  gateway_unavailable: {
    status: 503,
    en: 'The payment service is not answering. Try again shortly.',
    it: 'Il servizio di pagamento non risponde. Riprova tra poco.',
  },
});
