import type { TimeAndPlace } from '@arengo/contract/events';
import { timeAndPlaceOf, type EventOutline } from '../../events/showEvent';
import type { Reader, Wording } from '../../notifications/kinds';
import type { Context } from '../../platform/context';
import { isAmong } from '../../tickets/ticketStates';
import { eventMail } from '../eventMail';
import { defineHolderNotice, notifyAboutTickets } from '../holderNotice';
import { lastEnd } from '../nearness';
import { recordSending } from '../sendings';
import { paidFor, refundSentence, sentences } from '../sentences';

const TEXTS = {
  en: {
    title: 'Event cancelled',
    off: (title: string, day: string) =>
      `${title} (${day}) will not take place.`,
  },
  it: {
    title: 'Evento annullato',
    off: (title: string, day: string) => `${title} (${day}) non si terrà.`,
  },
};

function offSentence(
  title: string,
  { starts_at }: TimeAndPlace,
  { language, format }: Reader,
): string {
  return TEXTS[language].off(title, format.instant(starts_at, 'weekdayDate'));
}

/** Left without the last two, it is what most holders read. */
export function wordCancellation(
  event: EventOutline,
  reader: Reader,
  told = timeAndPlaceOf(event),
  paidCents = event.price_cents,
): Wording {
  return {
    title: TEXTS[reader.language].title,
    // The reason is last, since it may be long and a lock screen cuts the end.
    body: sentences(
      offSentence(event.title, told, reader),
      refundSentence(paidCents, reader),
      event.cancel_reason,
    ).join(' '),
  };
}

const eventCancelled = defineHolderNotice({
  name: 'event_cancelled',
  applies: () => true,
  message: (facts) => ({
    ...wordCancellation(facts.event, facts, facts.told, paidFor(facts.ticket)),
    quietHours: 'ignore',
    staleAt: lastEnd(facts),
  }),
  mail(context, facts) {
    const { event, ticket, told } = facts;
    return eventMail(context, facts, [
      offSentence(event.title, told, facts),
      ...sentences(event.cancel_reason).map((quote) => ({ quote })),
      ...sentences(refundSentence(paidFor(ticket), facts)),
    ]);
  },
});

export async function tellOfCancellation(
  context: Context,
  event: EventOutline,
  ticketIds: string[],
): Promise<void> {
  const sendingId = await recordSending(
    context,
    { event_id: event.id, kind: 'event_cancelled' },
    (reader) => wordCancellation(event, reader),
  );
  await notifyAboutTickets(context, eventCancelled, isAmong(ticketIds), {
    sendingId,
  });
}
