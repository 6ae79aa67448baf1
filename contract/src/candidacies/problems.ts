import { defineProblems } from '../core';
import { MOST_ATTACHMENTS } from './attachment';

export const candidacyProblems = defineProblems({
  membership_required: {
    status: 403,
    en: 'Only members can submit an application. Join or renew first.',
    it: 'Solo chi ha la tessera può inviare una candidatura. Iscriviti o rinnova.',
  },
  own_candidacy: {
    status: 403,
    en: 'Your own application is for another reviewer to decide.',
    it: 'Sulla tua candidatura deve decidere un’altra persona.',
  },
  status_not_allowed: {
    status: 409,
    en: 'The application’s current status does not allow this.',
    it: 'Lo stato attuale della candidatura non lo consente.',
  },
  candidacy_changed: {
    status: 409,
    en: 'Someone else changed this application while you were reading it. Your decision was not saved.',
    it: 'Qualcun altro ha aggiornato la candidatura mentre la leggevi. La tua decisione non è stata salvata.',
  },
  candidacy_locked: {
    status: 409,
    en: 'An application can be changed only as a draft, or when more information is asked for.',
    it: 'Una candidatura si può modificare solo in bozza o quando sono richieste integrazioni.',
  },
  too_many_files: {
    status: 409,
    en: `An application holds at most ${MOST_ATTACHMENTS} files. Remove one to add another.`,
    it: `Una candidatura può avere al massimo ${MOST_ATTACHMENTS} file. Rimuovine uno per aggiungerne un altro.`,
  },
  certificate_not_taken: {
    status: 400,
    en: 'The movement does not collect criminal record certificates.',
    it: 'Il movimento non raccoglie certificati del casellario giudiziale.',
  },
});
