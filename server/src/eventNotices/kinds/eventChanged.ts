import {
  changesBetween,
  placeOf,
  type Change,
  type TimeAndPlace,
} from '@arengo/contract/events';
import { DAY, after } from '@arengo/contract/time';
import { sql } from 'drizzle-orm';
import { hasMoved, timeAndPlaceOf } from '../../events/showEvent';
import type { Reader, Wording } from '../../notifications/kinds';
import { eventMail, whenAndWhere } from '../eventMail';
import { defineHolderNotice, isHeld, type Facts } from '../holderNotice';
import { lastEnd, startsBy } from '../nearness';
import { toldChanges } from '../tables';

const TEXTS = {
  en: {
    time: 'New time',
    date: 'New date',
    place: 'New place',
    andPlace: 'and place',
    stillValid: 'Your ticket is still valid.',
    changed: (title: string) => `The organisers have changed “${title}”.`,
    giveBack:
      'If you can no longer come, cancel it in the app before the start.',
  },
  it: {
    time: 'Nuovo orario',
    date: 'Nuova data',
    place: 'Nuovo luogo',
    andPlace: 'e nuovo luogo',
    stillValid: 'Il tuo biglietto resta valido.',
    changed: (title: string) =>
      `Gli organizzatori hanno modificato «${title}».`,
    giveBack: 'Se non puoi più venire, annullalo nell’app prima dell’inizio.',
  },
};

/** Null until it is sent, since edits up to that moment count. */
type Sent = Record<keyof Change, TimeAndPlace> | null;

/** Within one day, the day is said once and only the hours are set side by side. */
function splitDay(time: Change, day: string): Change & { lead: string } {
  const lead =
    time.was.startsWith(day) && time.now.startsWith(day) ? `${day}, ` : '';
  return {
    lead,
    was: time.was.slice(lead.length),
    now: time.now.slice(lead.length),
  };
}

/** Its `data` names the old and new parts of the body, for the inbox to mark. */
export function wordChange(
  title: string,
  was: TimeAndPlace,
  now: TimeAndPlace,
  { language, format }: Reader,
): Wording & { data: Record<string, string> } {
  const texts = TEXTS[language];
  const { place, time: span } = changesBetween(was, now, format);
  const time =
    span && splitDay(span, format.instant(now.starts_at, 'weekdayDate'));
  const when = time
    ? `${time.lead}${time.was} → ${time.now}`
    : format.instant(now.starts_at, 'weekdayDateTime');
  const where = place ? `${place.was} → ${place.now}` : placeOf(now);
  const sameDay =
    format.instant(was.starts_at, 'full') ===
    format.instant(now.starts_at, 'full');
  const headline = time ? texts[sameDay ? 'time' : 'date'] : texts.place;
  return {
    title: time && place ? `${headline} ${texts.andPlace}` : headline,
    body: `${title}: ${when}. ${where}. ${texts.stillValid}`,
    data: {
      ...(time && { was_time: time.was, now_time: time.now }),
      ...(place && { was_place: place.was, now_place: place.now }),
    },
  };
}

/** The old side of a sent change, less what a later one tells: a new place doesn't outdate its new time, nor the other way round. */
function stillReplaced({
  details,
  settled,
  format,
}: Facts<Sent>): TimeAndPlace {
  if (!details) return settled;
  const since = changesBetween(details.now, settled, format);
  const { starts_at, ends_at } = since.time ? settled : details.was;
  const { venue, city } = since.place ? settled : details.was;
  return { starts_at, ends_at, venue, city };
}

function isNews(facts: Facts<Sent>): boolean {
  const { details, told, settled, event, now } = facts;
  return details
    ? hasMoved(stillReplaced(facts), settled)
    : hasMoved(told, timeAndPlaceOf(event)) && lastEnd(facts) > now;
}

export const eventChanged = defineHolderNotice<Sent>({
  name: 'event_changed',
  repeats: 'once_sent',
  applies: (facts) => isHeld(facts) && isNews(facts),

  message(facts) {
    const { event, told, now } = facts;
    const current = timeAndPlaceOf(event);
    return {
      ...wordChange(event.title, told, current, facts),
      details: { was: told, now: current },
      quietHours: startsBy([told, current], after(now, DAY))
        ? 'ignore'
        : 'wait',
      staleAt: lastEnd(facts),
    };
  },

  reword: (facts) =>
    wordChange(facts.event.title, stillReplaced(facts), facts.settled, facts),

  async onSent({ db }, sent) {
    await db
      .insert(toldChanges)
      .values(
        sent.map(({ ticket, event }) => ({
          ticket_id: ticket.id,
          plan: timeAndPlaceOf(event),
        })),
      )
      .onConflictDoUpdate({
        target: toldChanges.ticket_id,
        set: { plan: sql`excluded.plan` },
      });
  },

  mail(context, facts) {
    const texts = TEXTS[facts.language];
    return eventMail(context, facts, [
      texts.changed(facts.event.title),
      whenAndWhere(facts, facts.told, facts.details?.was),
      `${texts.stillValid} ${texts.giveBack}`,
    ]);
  },
});
