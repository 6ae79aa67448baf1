import { defineProblems } from '../core';

export const supportProblems = defineProblems({
  support_ticket_closed: {
    status: 409,
    en: 'This request is closed, and takes no more messages.',
    it: 'Questa richiesta è chiusa e non accetta altri messaggi.',
  },
  support_message_unseen: {
    status: 409,
    en: 'A new message has come in meanwhile. Read it, then try again.',
    it: 'Nel frattempo è arrivato un nuovo messaggio. Leggilo, poi riprova.',
  },
  too_many_support_tickets: {
    status: 429,
    en: 'You have opened many requests today.',
    it: 'Oggi hai aperto molte richieste.',
  },
  too_many_support_messages: {
    status: 429,
    en: 'You have sent us many messages today.',
    it: 'Oggi ci hai inviato molti messaggi.',
  },
});
