import type { TimeAndPlace } from '@arengo/contract/events';
import { planReminders, wordReminder } from '@arengo/contract/tickets';
import { hasMoved, timeAndPlaceOf } from '../../events/showEvent';
import { defineHolderNotice, type Facts } from '../holderNotice';

/** A notice stands for whichever reminder fell due after `since` and by `until`. */
interface Due {
  since: number;
  until: number;
  /** Set once it is sent. */
  said?: TimeAndPlace;
}

function latestDue({
  ticket,
  event,
  holder,
  now,
  timeZone,
}: Facts): Date | undefined {
  return planReminders({ ...ticket, event }, holder, timeZone).findLast(
    ({ at }) => at <= now,
  )?.at;
}

export const eventReminder = defineHolderNotice<Due>({
  name: 'event_reminder',
  applies(facts) {
    const { event, details, now } = facts;
    const { since, until, said } = details;
    if (event.starts_at <= now) return false;
    if (said && hasMoved(said, timeAndPlaceOf(event))) return false;
    const latest = latestDue(facts)?.getTime();
    return latest !== undefined && since < latest && latest <= until;
  },
  message(facts) {
    const { event, details, language, format } = facts;
    return {
      ...wordReminder(event, language, format),
      // By this a phone knows it for the one that it scheduled itself.
      data: { reminder_at: latestDue(facts)?.toISOString() },
      details: { ...details, said: timeAndPlaceOf(event) },
      quietHours: 'ignore',
      staleAt: event.starts_at,
    };
  },
});
