import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  export: {
    title: 'Esporta i miei dati',
    heading: 'I tuoi dati, in un file',
    lead: 'Una copia dei dati che conserviamo su di te, in formato JSON.',
    profile: {
      title: 'Profilo',
      detail: 'Dati, consensi, preferenze e dispositivi',
    },
    membership: {
      title: 'Iscrizione e pagamenti',
      detail: 'Ogni anno, pagamento e rimborso',
    },
    events: { title: 'Eventi', detail: 'Biglietti, ingressi e notifiche' },
    writing: {
      title: 'Quello che hai scritto',
      detail:
        'Messaggi, candidature e richieste di assistenza. Foto e documenti sono elencati, non inclusi.',
    },
    keepSafe:
      'Il file può rivelare le tue opinioni politiche. Conservalo in un posto sicuro.',
    action: 'Salva o condividi il file',
    fileTitle: 'I miei dati {{day}}',
  },
  delete: {
    title: 'Elimina il mio account',
    heading: 'Prima di andare',
    lead: 'L’eliminazione è immediata e non si può annullare.',
    exportFirst: 'Prima esporta i miei dati',
    question: 'Eliminare @{{username}}?',
    warning:
      'Perdi l’account, con tessera e biglietti, su tutti i dispositivi. Nessuno potrà ripristinarlo.',
    confirm: 'Elimina per sempre',
    keep: 'Tieni il mio account',
    done: 'Il tuo account è stato eliminato',
  },
  goes: {
    title: 'Cosa viene eliminato',
    profile: 'Il tuo profilo',
    profileDetail: 'Email e nome utente tornano disponibili.',
    anyCard: 'L’eventuale tessera',
    card: 'La tua tessera n. {{number}}',
    cardDetail: 'L’iscrizione termina e le quote non vengono rimborsate.',
    anyTickets: 'Gli eventuali biglietti',
    tickets_one: 'Il biglietto per un evento in programma',
    tickets_other: '{{count}} biglietti per eventi in programma',
    ticketsDetail:
      'I posti non usati agli eventi in programma tornano liberi, con rimborso se hai pagato.',
    refund:
      'Ti rimborsiamo {{amount}} sul metodo che hai usato. Non potremo inviarti la ricevuta.',
    files: 'Candidature e assistenza',
    filesDetail: 'Con tutti i tuoi documenti e messaggi.',
  },
  stays: {
    title: 'Cosa resta',
    posts: 'I messaggi, come «Utente eliminato»',
    postsDetail:
      'Perdono il tuo nome e le foto. Per togliere anche il testo, eliminali prima.',
    payments_one: 'I pagamenti, per {{count}} anno',
    payments_other: 'I pagamenti, per {{count}} anni',
    paymentsDetail:
      'Con nome e codice fiscale, come richiede la legge. Poi vengono cancellati.',
  },
};
