import { defineTexts } from '../../i18n/language';

export const paymentTexts = defineTexts({
  en: {
    area: 'Payments',
    show: {
      all: 'All',
      succeeded: 'Paid',
      refunded: 'Refunded',
      failed: 'Failed',
      refund_failing: 'Refunds that need attention',
    },
    date: 'Date',
    payer: 'Payer',
    purpose: 'For',
    amount: 'Amount',
    none: 'No payments here',
    noneHint: 'Fees and paid tickets show as soon as someone starts to pay.',
    noneFailing: 'No refund needs attention',
    noneFailingHint:
      'A refund shows here if the payment gateway does not carry it out.',
    failingHint:
      'Arengo keeps trying a refund that failed. If it lasts, give its reference to whoever runs the payment gateway.',
    refundFailed: 'Refund failed',
    reference: (id: string) => `Reference ${id}`,
    technicalDetail: 'Technical detail:',
    retry: 'Retry refund',
    refunded: 'The refund went through',
    stillFailing: 'The payment gateway has still not carried it out.',
    file: 'payments',
  },
  it: {
    area: 'Pagamenti',
    show: {
      all: 'Tutti',
      succeeded: 'Pagati',
      refunded: 'Rimborsati',
      failed: 'Non riusciti',
      refund_failing: 'Rimborsi da controllare',
    },
    date: 'Data',
    payer: 'Pagato da',
    purpose: 'Per',
    amount: 'Importo',
    none: 'Nessun pagamento',
    noneHint: 'Quote e biglietti compaiono appena qualcuno inizia a pagare.',
    noneFailing: 'Nessun rimborso da controllare',
    noneFailingHint:
      'Un rimborso compare qui se il servizio di pagamento non lo esegue.',
    failingHint:
      'Arengo continua a ritentare i rimborsi non riusciti. Se il problema resta, comunica il riferimento a chi gestisce il servizio di pagamento.',
    refundFailed: 'Rimborso non riuscito',
    reference: (id) => `Riferimento ${id}`,
    technicalDetail: 'Dettaglio tecnico:',
    retry: 'Riprova il rimborso',
    refunded: 'Rimborso eseguito',
    stillFailing: 'Il servizio di pagamento non lo ha ancora eseguito.',
    file: 'pagamenti',
  },
});
