import { defineTexts } from '../i18n/language';
import { plural } from '../i18n/plural';

export const noticeTexts = defineTexts({
  en: {
    preview: 'Preview of the notice',
    audience: plural(
      '1 person will get this notice',
      '# people will get this notice',
    ),
    audienceHint:
      'Those who turned these notices off are not counted, and get nothing.',
    nobody: 'Nobody will be notified',
    sending: 'Sending',
    sent: 'Sent',
    goesAt: (time: string) => `Goes out at ${time}`,
    people: plural('1 person', '# people'),
    mailed: plural('1 also by email', '# also by email'),
    counts: {
      handed: 'Handed to the gateway',
      held: 'Held for quiet hours',
      topic_off: 'Topic off',
      no_device: 'No device',
      failed: 'Failed',
      retrying: 'Being tried again',
      unneeded: 'No push needed',
    },
  },
  it: {
    preview: 'Anteprima dell’avviso',
    audience: plural(
      '1 persona riceverà questo avviso',
      '# persone riceveranno questo avviso',
    ),
    audienceHint:
      'Chi ha disattivato questi avvisi non è nel conto e non riceve nulla.',
    nobody: 'Nessuno riceverà un avviso',
    sending: 'Invio in corso',
    sent: 'Inviato',
    goesAt: (time) => `Parte alle ${time}`,
    people: plural('1 persona', '# persone'),
    mailed: plural('1 anche via email', '# anche via email'),
    counts: {
      handed: 'Consegnati al gateway',
      held: 'In attesa del mattino',
      topic_off: 'Avvisi disattivati',
      no_device: 'Nessun dispositivo',
      failed: 'Non riusciti',
      retrying: 'Da ritentare',
      unneeded: 'Push non necessaria',
    },
  },
});
