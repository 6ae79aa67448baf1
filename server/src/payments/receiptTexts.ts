import type { Localized } from '@arengo/contract/core';

const en = {
  heading: { payment: 'Payment receipt', refund: 'Refund receipt' },
  thanks: {
    membership: 'Thank you for joining us. Your card is in the app.',
    ticket: 'Thank you. Your ticket is in the app.',
  },
  why: {
    cancelled: 'The booking was cancelled.',
    not_needed:
      'This payment reached us when what it was for was already paid or no longer available.',
    wrong_amount: 'The bank took an amount other than the one we asked for.',
  },
  willRefund:
    'We are sending all of it back, and will write when that is done.',
  refunded:
    'We have sent all the money back the way you paid. Your bank may take a few days to show it.',
  item: { membership: 'Membership', ticket: 'Ticket' },
  amount: 'Amount',
  date: 'Date',
  method: 'Paid by',
  methods: { card: 'Card', wallet: 'Wallet', desk: 'Desk or transfer' },
  payer: 'Payer',
  taxCode: 'Tax code',
  reference: 'Reference',
};

export const RECEIPT_TEXTS: Localized<typeof en> = {
  en,
  it: {
    heading: {
      payment: 'Ricevuta di pagamento',
      refund: 'Ricevuta di rimborso',
    },
    thanks: {
      membership: 'Grazie per la tua iscrizione. Trovi la tessera nell’app.',
      ticket: 'Grazie. Trovi il biglietto nell’app.',
    },
    why: {
      cancelled: 'La prenotazione è stata annullata.',
      not_needed:
        'Questo pagamento ci è arrivato quando l’acquisto era già saldato o non più disponibile.',
      wrong_amount:
        'La banca ha addebitato un importo diverso da quello richiesto.',
    },
    willRefund:
      'Te lo restituiamo per intero e ti scriviamo a rimborso eseguito.',
    refunded:
      'Abbiamo restituito l’intero importo sul metodo che hai usato. La banca può impiegare qualche giorno a mostrarlo.',
    item: { membership: 'Iscrizione', ticket: 'Biglietto' },
    amount: 'Importo',
    date: 'Data',
    method: 'Metodo',
    methods: { card: 'Carta', wallet: 'Wallet', desk: 'In sede o bonifico' },
    payer: 'Intestata a',
    taxCode: 'Codice fiscale',
    reference: 'Riferimento',
  },
};
