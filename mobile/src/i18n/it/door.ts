import type { door as english } from '../en/door';

export const door: typeof english = {
  title: 'Controllo ingressi',
  ofBooked: 'su {{booked}} già dentro',
  capacity: 'Capienza {{capacity}}',
  toSync: '{{waiting}} da inviare',
  scanNext: 'Avanti il prossimo',
  undo: 'Annulla',
  undone: 'Ingresso annullato',
  checkedInAt: 'Ingresso alle {{time}}',
  alreadyAt: 'Già usato alle {{time}}',
  scannedBy: 'Letto da {{name}}',
  decidedAlone: 'Offline · lista aggiornata {{ago}}',
  reference: 'Rif. {{reference}}',
  nameUnknown: 'Nome sconosciuto',
  notRecorded: 'La lettura non è stata registrata',
  storageFull: 'Il telefono non riesce a salvare. Libera un po’ di spazio.',
  results: {
    admitted: 'Ingresso registrato',
    unverified: 'Da verificare',
    already_checked_in: 'Già usato',
    cancelled: 'Annullato',
    not_paid: 'Non pagato',
    wrong_event: 'Altro evento',
    unknown_code: 'Codice sconosciuto',
    no_ticket: 'Nessun biglietto',
    event_cancelled: 'Evento annullato',
  },
  advice: {
    cancelled: 'Questo biglietto non è più valido.',
    not_paid: 'Il pagamento non è stato confermato.',
    wrong_event: 'Questo biglietto è per «{{title}}».',
    unknown_code:
      'Non è un biglietto né una tessera. Prova a cercare per nome.',
    no_ticket: 'Chi ha questa tessera non ha prenotato l’evento.',
    event_cancelled: 'Non si possono registrare ingressi.',
  },
  amber: {
    title: 'Non verificabile offline',
    notListed:
      'Non è nella lista salvata, forse perché è recente. Sarà verificato al ritorno della rete.',
    noList:
      'Il telefono non ha la lista completa. Il codice sarà verificato al ritorno della rete.',
    letIn: 'Fai entrare senza verifica',
    turnAway: 'Non far entrare',
    turnedAway: 'Ingresso negato',
  },
  list: {
    saved: 'Lista aggiornata {{ago}}',
    saving: 'Salvataggio della lista…',
    none: 'Nessuna lista: le letture offline restano da verificare',
    partial: 'Lista incompleta: alcune letture offline restano da verificare',
    tooLarge:
      'Oltre {{limit}} biglietti: le letture offline restano da verificare',
    slow: 'Segnale debole',
  },
  camera: {
    hint: 'Inquadra un biglietto o una tessera',
    foreign: 'Non è un codice Arengo',
    repeat: 'Appena letto. Allontanalo per leggerlo di nuovo.',
    torchOn: 'Accendi la torcia',
    torchOff: 'Spegni la torcia',
    offTitle: 'Serve la fotocamera',
    brokenTitle: 'La fotocamera non si avvia',
    denied: {
      message:
        'La usiamo solo per leggere i codici QR. Nessuna immagine viene salvata o inviata.',
      action: 'Consenti la fotocamera',
    },
    blocked: {
      message:
        'La usiamo solo per leggere i codici QR. Nessuna immagine viene salvata o inviata.',
      action: 'Apri le impostazioni',
    },
    broken: {
      message: 'Chiudi le altre app che la stanno usando.',
      action: 'Riprova',
    },
  },
  pick: {
    title: 'Scegli finché c’è campo',
    message:
      'La lista viene salvata sul telefono e puoi continuare anche senza connessione.',
    onThisPhone: 'Su questo telefono',
    upcoming: 'Prossimi eventi',
    today: 'Oggi',
    emptyTitle: 'Nessun evento in programma',
    emptyMessage: 'Un evento compare qui appena viene pubblicato.',
  },
  find: {
    title: 'Cerca per nome',
    label: 'Nome o riferimento del biglietto',
    checkIn: 'Fai entrare',
    more: 'Potrebbero essercene altri. Continua a scrivere per restringere l’elenco.',
    idle: {
      title: 'Bastano poche lettere',
      message:
        'In caso di omonimia, chiedi il riferimento: è sul biglietto e nell’email di conferma.',
    },
    nobody: {
      title: 'Nessun biglietto a questo nome',
      message:
        'Prova con il solo cognome o con il riferimento nell’email del biglietto.',
    },
    noList: {
      title: 'Ricerca non disponibile',
      message:
        'Il telefono non ha la lista completa e il server non è raggiungibile.',
    },
  },
  recent: {
    title: 'Ultime letture',
    waiting: 'da inviare',
    letInOffline: 'ingresso offline',
    thisPerson: 'Questa persona',
    undoTitle: 'Annullare l’ingresso?',
    undoMessage:
      '{{name}} dovrà mostrare di nuovo il codice. L’annullamento resta registrato.',
    undoConfirm: 'Annulla l’ingresso',
    keep: 'Mantienilo',
    emptyTitle: 'Ancora nessuna lettura',
    emptyMessage:
      'I biglietti letti compaiono qui, dove puoi annullarne l’ingresso.',
  },
  conflicts: {
    title: 'Conflitti',
    count_one: '{{count}} conflitto',
    count_other: '{{count}} conflitti',
    found: 'Le tue letture offline sono state verificate.',
    already_checked_in: 'Usato due volte',
    cancelled: 'Annullato nel frattempo',
    standing: 'Ingresso valido',
    letIn: 'Ingresso offline',
    formerStaff: 'Utente eliminato',
    waiting_one:
      '{{count}} lettura di questo telefono non è ancora stata verificata dal server.',
    waiting_other:
      '{{count}} letture di questo telefono non sono ancora state verificate dal server.',
    emptyTitle: 'Nessun conflitto',
    emptyMessage:
      'Se qualcuno entra offline con un codice già usato, annullato o sconosciuto, lo trovi qui al ritorno della rete.',
  },
  card: {
    title: 'Verifica tessera',
    subtitle: 'Non registra ingressi',
    hint: 'Inquadra una tessera',
    offline: 'Offline: per la verifica serve una connessione',
    number: 'N. {{number}}',
    unknown: 'Nessuna tessera ha questo codice.',
    cannotCheck: 'Verifica non disponibile',
    active: { title: 'Attiva', detail: 'Fino al {{day}}' },
    coming: { title: 'Non ancora attiva', detail: 'Pagata per il {{year}}' },
    expired: { title: 'Scaduta', detail: 'Era valida fino al {{day}}' },
    revoked: { title: 'Revocata', detail: 'Iscrizione {{year}}' },
    ticket: {
      title: 'È un biglietto',
      detail: 'Chiedi il codice nella scheda Tessera.',
    },
  },
};
