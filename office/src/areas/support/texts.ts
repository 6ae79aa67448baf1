import { defineTexts } from '../../i18n/language';

export const supportTexts = defineTexts({
  en: {
    area: 'Support',
    hint: 'What people write to the team from the app.',
    lists: { open: 'To answer', answered: 'Answered', closed: 'Closed' },
    statuses: { open: 'To answer', answered: 'Answered', closed: 'Closed' },
    topics: {
      membership: 'Membership',
      events: 'Events',
      technical: 'Technical problem',
      other: 'Something else',
    },
    none: 'No requests here',
    noneHint: {
      open: 'Everyone has had an answer.',
      answered:
        'A request stays here until its person writes back, or it is closed.',
      closed: 'You or the person can close a request once it is settled.',
    },
    from: 'From',
    latest: 'Latest message',
    when: 'When',
    writesIn: { en: 'Uses the app in English', it: 'Uses the app in Italian' },
    messages: 'Messages',
    team: 'The team',
    openPerson: 'Open their record',
    reply: 'Your reply',
    replyHint: (email: string) =>
      `It shows in the app, and is mailed to ${email}.`,
    replyHintNoMail: 'It shows in the app. This person has no email address.',
    send: 'Send the reply',
    sent: 'Reply sent',
    close: 'Close the request',
    closeTitle: 'Close this request?',
    closeHint:
      'Nobody can add to it afterwards. The person can still read it, and open a new one.',
    closed: 'Request closed',
  },
  it: {
    area: 'Assistenza',
    hint: 'Quello che le persone scrivono alla segreteria dall’app.',
    lists: { open: 'In attesa', answered: 'Con risposta', closed: 'Chiuse' },
    statuses: { open: 'In attesa', answered: 'Con risposta', closed: 'Chiusa' },
    topics: {
      membership: 'Iscrizione',
      events: 'Eventi',
      technical: 'Problema tecnico',
      other: 'Altro',
    },
    none: 'Nessuna richiesta',
    noneHint: {
      open: 'Tutti hanno avuto una risposta.',
      answered:
        'Una richiesta resta qui finché la persona non riscrive o non viene chiusa.',
      closed: 'Tu o la persona potete chiudere una richiesta quando è risolta.',
    },
    from: 'Da',
    latest: 'Ultimo messaggio',
    when: 'Quando',
    writesIn: { en: 'Usa l’app in inglese', it: 'Usa l’app in italiano' },
    messages: 'Messaggi',
    team: 'La segreteria',
    openPerson: 'Apri la sua scheda',
    reply: 'La tua risposta',
    replyHint: (email) => `Compare nell’app e viene inviata a ${email}.`,
    replyHintNoMail:
      'Compare nell’app. Questa persona non ha un indirizzo email.',
    send: 'Invia la risposta',
    sent: 'Risposta inviata',
    close: 'Chiudi la richiesta',
    closeTitle: 'Chiudere questa richiesta?',
    closeHint:
      'Nessuno potrà aggiungere messaggi. La persona potrà ancora leggerla e aprirne una nuova.',
    closed: 'Richiesta chiusa',
  },
});
