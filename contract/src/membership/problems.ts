import { defineProblems } from '../core';

export const membershipProblems = defineProblems({
  already_member: {
    status: 409,
    en: 'This year’s membership is already paid.',
    it: 'L’iscrizione per quest’anno è già pagata.',
  },
  year_not_on_offer: {
    status: 409,
    en: 'Membership is for the current year, and from 1 November for the next.',
    it: 'Ci si iscrive per l’anno in corso e, dal 1° novembre, per il successivo.',
  },
  fee_not_set: {
    status: 409,
    en: 'Membership opens once the fee has been set.',
    it: 'Le iscrizioni aprono quando sarà fissata la quota.',
  },
  membership_revoked: {
    status: 409,
    en: 'This membership was revoked. Only the movement can restore it.',
    it: 'Questa iscrizione è stata revocata. Solo il movimento può ripristinarla.',
  },
  never_a_member: {
    status: 409,
    en: 'This person has never been a member.',
    it: 'Questa persona non è mai stata iscritta.',
  },
});
