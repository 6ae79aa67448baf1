import { defineProblems } from '../core';

export const eventProblems = defineProblems({
  event_cancelled: {
    status: 409,
    en: 'This event has been cancelled.',
    it: 'Questo evento è stato annullato.',
  },
  event_started: {
    status: 409,
    en: 'This event has already started.',
    it: 'Questo evento è già iniziato.',
  },
  event_ended: {
    status: 409,
    en: 'This event is over.',
    it: 'Questo evento è già concluso.',
  },
  members_only: {
    status: 403,
    en: 'Only members can book this event.',
    it: 'Solo gli iscritti possono prenotare questo evento.',
  },
  event_full: { status: 409, en: 'Event full', it: 'Posti esauriti' },
  event_not_full: {
    status: 409,
    en: 'A seat is free: you can book it now.',
    it: 'C’è un posto libero: puoi prenotarlo subito.',
  },
});
