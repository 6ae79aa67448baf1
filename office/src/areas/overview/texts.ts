import { defineTexts } from '../../i18n/language';
import { plural } from '../../i18n/plural';

export const overviewTexts = defineTexts({
  en: {
    area: 'Overview',
    members: 'Members',
    countedAt: (time: string) =>
      `By the end of each month. Counted at ${time}.`,
    membersIn: (year: number) => `Members in ${year}`,
    paidFor: (year: number) => `Already paid for ${year}`,
    accounts: plural('Person with an account', 'People with an account'),
    noMembers: 'The chart starts with your first member.',
    comingEvents: 'Coming events',
    allEvents: 'All events',
    waitingTitle: 'Waiting for someone',
    nothingWaiting: 'Nothing is waiting',
    nothingWaitingHint: 'Whatever needs a person shows here.',
    waiting: {
      failing_refunds: plural(
        '1 refund needs attention',
        '# refunds need attention',
      ),
      shared_tax_codes: plural(
        '1 person shares a tax code',
        '# people share a tax code',
      ),
      support_tickets: plural(
        '1 support request to answer',
        '# support requests to answer',
      ),
      reported_posts: plural('1 reported post', '# reported posts'),
      candidacies: plural('1 candidacy to review', '# candidacies to review'),
    },
    doneBy: {
      moderators: 'For moderators, in the app',
      reviewers: 'For reviewers, in the app',
    },
    setUp: 'Set these first',
    stepDone: 'Done',
    steps: {
      details: {
        title: 'Name and contact details',
        why: 'Cards, receipts and consents show them.',
      },
      notice: {
        title: 'Privacy notice',
        why: 'Nobody can register until there is one.',
      },
      fee: { title: 'Membership fee', why: 'Nobody can join until it is set.' },
      paying: {
        title: 'How to pay',
        why: 'With no payment gateway, people follow your instructions.',
      },
    },
  },
  it: {
    area: 'Panoramica',
    members: 'Iscritti',
    countedAt: (time) => `Alla fine di ogni mese. Contati alle ${time}.`,
    membersIn: (year) => `Iscritti nel ${year}`,
    paidFor: (year) => `Già iscritti per il ${year}`,
    accounts: plural('Persona con un account', 'Persone con un account'),
    noMembers: 'Il grafico comincia con la prima iscrizione.',
    comingEvents: 'Prossimi eventi',
    allEvents: 'Tutti gli eventi',
    waitingTitle: 'In attesa di qualcuno',
    nothingWaiting: 'Niente in sospeso',
    nothingWaitingHint: 'Qui compare ciò che richiede un intervento.',
    waiting: {
      failing_refunds: plural(
        '1 rimborso da controllare',
        '# rimborsi da controllare',
      ),
      shared_tax_codes: plural(
        '1 persona con un codice fiscale doppio',
        '# persone con un codice fiscale doppio',
      ),
      support_tickets: plural(
        '1 richiesta di assistenza',
        '# richieste di assistenza',
      ),
      reported_posts: plural('1 post segnalato', '# post segnalati'),
      candidacies: plural(
        '1 candidatura da esaminare',
        '# candidature da esaminare',
      ),
    },
    doneBy: {
      moderators: 'Per i moderatori, nell’app',
      reviewers: 'Per i revisori, nell’app',
    },
    setUp: 'Da impostare per cominciare',
    stepDone: 'Fatto',
    steps: {
      details: {
        title: 'Nome e recapiti',
        why: 'Compaiono su tessere, ricevute e consensi.',
      },
      notice: {
        title: 'Informativa privacy',
        why: 'Finché manca, nessuno può registrarsi.',
      },
      fee: {
        title: 'Quota di iscrizione',
        why: 'Finché manca, nessuno può iscriversi.',
      },
      paying: {
        title: 'Come pagare',
        why: 'Senza un servizio di pagamento, si seguono le tue istruzioni.',
      },
    },
  },
});
