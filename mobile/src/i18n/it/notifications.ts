import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Notifiche',
  bell_one: 'Notifiche, {{count}} non letta',
  bell_other: 'Notifiche, {{count}} non lette',
  lastChecked: 'Ultima verifica: {{moment}}.',
  inbox: {
    today: 'Oggi',
    earlier: 'Precedenti',
    unread: 'Non letta',
    change: 'prima {{was}}, ora {{now}}',
    markAllRead: 'Segna tutte come lette',
    emptyTitle: 'Ancora nessuna notifica',
    emptyMessage:
      'Qui troverai promemoria, modifiche ai tuoi eventi, risposte e annunci.',
  },
  topics: {
    events: { name: 'Eventi', detail: 'Novità, promemoria, modifiche' },
    news: { name: 'Notizie', detail: 'Annunci e rinnovi' },
    community: { name: 'Comunità', detail: 'Risposte nelle tue discussioni' },
    candidacy: { name: 'Candidatura', detail: 'Stato delle tue candidature' },
  },
  permission: {
    off: 'Le notifiche sono disattivate su questo telefono',
    offer: 'Non perdertelo',
    why: 'Ricevi un promemoria prima dell’evento, e un avviso se viene spostato o annullato.',
    inBrowser: 'Consentile nelle impostazioni del browser per questo sito.',
    turnOn: 'Attiva le notifiche',
    notNow: 'Non ora',
    openSettings: 'Apri le impostazioni di sistema',
  },
  settings: {
    title: 'Impostazioni notifiche',
    topics: 'Argomenti',
    allOff: 'Tutti gli argomenti sono disattivati',
    delivery: 'Ricezione',
    quietHours: 'Ore di silenzio',
    quietNote:
      'Nelle ore di silenzio un avviso resta tra le notifiche fino al mattino. Promemoria, annullamenti e altri avvisi urgenti arrivano comunque.',
    test: 'Inviami una prova',
  },
  regions: {
    title: 'Nuovi eventi in',
    hint: 'Scegli le regioni da seguire. Un congresso vale per tutte.',
    none: 'Nessuna regione',
    many: '{{count}} regioni',
  },
  reminders: {
    title: 'Promemoria predefiniti',
    hint: 'Valgono per tutti i biglietti. Puoi cambiarli per un singolo evento.',
  },
  eventsOff: {
    title: 'Disattivare le notifiche degli eventi?',
    held_one: 'Hai un biglietto per «{{event}}»',
    held_other: 'Hai biglietti per {{count}} eventi',
    missed:
      'Non riceveresti promemoria, né avvisi di un nuovo orario, un nuovo luogo o un annullamento, nemmeno per email.',
    alternative:
      'Puoi silenziare i nuovi eventi e continuare a ricevere avvisi su quelli che prenoti.',
    alreadyQuiet:
      'I nuovi eventi sono già silenziati: ricevi avvisi solo su quelli che prenoti.',
    onlyNew: 'Silenzia solo i nuovi eventi',
    keep: 'Lasciale attive',
    confirm: 'Disattivale tutte',
  },
};
