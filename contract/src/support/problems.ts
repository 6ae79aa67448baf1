import { defineProblems } from '../core';

export const supportProblems = defineProblems({
  support_ticket_closed: {
    status: 409,
    en: 'This request is closed, and takes no more messages.',
    it: 'Questa richiesta è chiusa e non accetta altri messaggi.',
  },
  too_many_support_messages: {
    status: 429,
    en: 'You have sent us many messages today.',
    it: 'Oggi ci hai inviato molti messaggi.',
  },
});
