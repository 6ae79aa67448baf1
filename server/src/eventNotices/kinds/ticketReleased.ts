import type { Context } from '../../platform/context';
import { isAmong } from '../../tickets/ticketStates';
import { defineHolderNotice, notifyAboutTickets } from '../holderNotice';
import { paidFor, refundSentence, sentences } from '../sentences';

const RELEASED = { en: 'Seat released', it: 'Posto liberato' };

const REASONS = {
  hold_expired: {
    title: RELEASED,
    en: 'the time to pay ran out, so the seat is no longer held for you.',
    it: 'il tempo per pagare è scaduto e il posto non è più riservato a te.',
  },
  membership_revoked: {
    title: RELEASED,
    en: 'your ticket has been cancelled, as the event is for members.',
    it: 'il biglietto è stato annullato perché l’evento è riservato agli iscritti.',
  },
  late_payment: {
    title: { en: 'Payment refunded', it: 'Pagamento rimborsato' },
    en: 'a payment of yours arrived too late to be used.',
    it: 'un tuo pagamento è arrivato troppo tardi per essere usato.',
  },
};
type Reason = keyof typeof REASONS;

const ticketReleased = defineHolderNotice<{ reason: Reason }>({
  name: 'ticket_released',
  repeats: 'once_sent',
  // Someone who has booked again would think that the new seat was lost.
  applies: ({ hasSeat, details }) =>
    !hasSeat || details.reason === 'late_payment',
  message(facts) {
    const { event, ticket, details, language } = facts;
    const texts = REASONS[details.reason];
    const refund =
      details.reason === 'late_payment' ? ticket.price_cents : paidFor(ticket);
    return {
      title: texts.title[language],
      body: sentences(
        `${event.title}: ${texts[language]}`,
        refundSentence(refund, facts),
      ).join(' '),
      quietHours: 'ignore',
    };
  },
});

export async function tellOfRelease(
  context: Context,
  ticketIds: string[],
  reason: Reason,
): Promise<void> {
  await notifyAboutTickets(context, ticketReleased, isAmong(ticketIds), {
    key: reason,
    details: { reason },
  });
}
