import type { TimeAndPlace } from '@arengo/contract/events';
import { planReminders, wordReminder } from '@arengo/contract/tickets';
import { hasMoved, timeAndPlaceOf } from '../../events/showEvent';
import { defineHolderNotice } from '../holderNotice';

/** A notice stands for whichever reminder fell due after `since` and by `until`. */
interface Due {
  since: number;
  until: number;
  /** Set once it is sent. */
  said?: TimeAndPlace;
}

export const eventReminder = defineHolderNotice<Due>({
  name: 'event_reminder',
  applies({ ticket, event, holder, details, now, timeZone }) {
    const { since, until, said } = details;
    if (event.starts_at <= now) return false;
    if (said && hasMoved(said, timeAndPlaceOf(event))) return false;
    const latest = planReminders({ ...ticket, event }, holder, timeZone)
      .findLast(({ at }) => at <= now)
      ?.at.getTime();
    return latest !== undefined && since < latest && latest <= until;
  },
  message: ({ event, details, language, format }) => ({
    ...wordReminder(event, language, format),
    details: { ...details, said: timeAndPlaceOf(event) },
    quietHours: 'ignore',
    staleAt: event.starts_at,
  }),
});
