import type { support as english } from '../en/support';

export const support: typeof english = {
  title: 'Assistenza',
  write: 'Scrivi alla segreteria',
  yourRequests: 'Le tue richieste',
  emptyTitle: 'Come possiamo aiutarti?',
  emptyMessage: 'Scrivici per l’iscrizione, un evento o un problema con l’app.',
  signInFirst:
    'Accedi per scrivere alla segreteria e seguire le tue richieste.',
  topic: 'Argomento',
  topics: {
    membership: 'Iscrizione',
    events: 'Eventi',
    technical: 'Problema tecnico',
    other: 'Altro',
  },
  statuses: {
    open: 'In attesa di risposta',
    answered: 'Risposta ricevuta',
    closed: 'Chiusa',
  },
  newRequest: 'Nuova richiesta',
  message: 'Il tuo messaggio',
  sent: 'Richiesta inviata',
  answerHere: 'Ti risponderemo qui.',
  answerHereAndByMail: 'Ti risponderemo qui, con una copia a {{email}}.',
  authors: { user: 'Tu', team: 'La segreteria' },
  close: 'Chiudi la richiesta',
  closeTitle: 'Chiudere questa richiesta?',
  closeMessage: 'Potrai ancora leggerla, ma nessuno potrà aggiungere messaggi.',
  keepOpen: 'Lasciala aperta',
  closed: 'Questa richiesta è chiusa.',
  opensAnother:
    'Questa richiesta è chiusa. Il tuo messaggio ne aprirà una nuova.',
};
