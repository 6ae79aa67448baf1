import { defineProblems } from '../core';

export const ticketProblems = defineProblems({
  ticket_used: {
    status: 409,
    en: 'This ticket has been checked in, so it can’t be cancelled.',
    it: 'Questo biglietto è già stato usato all’ingresso e non si può annullare.',
  },
  hold_expired: {
    status: 409,
    en: 'The time to pay has run out. Book again.',
    it: 'Il tempo per pagare è scaduto. Prenota di nuovo.',
  },
  already_booked: {
    status: 409,
    en: 'You already have a seat at this event.',
    it: 'Hai già un posto per questo evento.',
  },
});
