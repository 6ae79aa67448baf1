import { reminderSchema, type Reminder } from '@arengo/contract/accounts';
import { reminderTime } from '@arengo/contract/tickets';
import { DAY, SECOND, after } from '@arengo/contract/time';
import { and, eq, gt, lt, notExists, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { events, type EventRow } from '../events/tables';
import type { Context } from '../platform/context';
import type { Sweep } from '../platform/sweeps';
import { tickets } from '../tickets/tables';
import { holdersOf, notifyAboutTickets } from './holderNotice';
import { eventReminder } from './kinds/eventReminder';
import { gathersEdits } from './sendings';
import { eventSendings } from './tables';

// The earliest reminder is a week ahead by the wall clock, which summer time can stretch.
const HORIZON_MS = 8 * DAY;

type Coming = Pick<EventRow, 'id' | 'version' | 'starts_at' | 'reminded_until'>;

function wantsAnyOf(reminders: Reminder[]): SQL {
  const usual = sql`select ${users.usual_reminders} from ${users} where ${users.id} = ${tickets.user_id}`;
  return sql`coalesce(${tickets.reminders}, (${usual})) && ${sql.param(reminders)}::text[]`;
}

async function remind(
  context: Context,
  event: Coming,
  due: Reminder[],
  now: Date,
): Promise<void> {
  // Nothing is claimed if another server, or an edit, came first.
  const claimed = await context.db
    .update(events)
    .set({ reminded_until: now })
    .where(
      and(
        eq(events.id, event.id),
        eq(events.version, event.version),
        eq(events.reminded_until, event.reminded_until),
      ),
    )
    .returning({ id: events.id });
  if (claimed.length === 0) return;
  await notifyAboutTickets(
    context,
    eventReminder,
    and(holdersOf(event.id), wantsAnyOf(due)),
    {
      key: now.toISOString(),
      details: { since: event.reminded_until.getTime(), until: now.getTime() },
    },
  );
}

/**
 * No reminder is stored ahead of its time, so there is nothing to mend when an
 * event moves or a preference changes. An event that is being edited waits.
 */
export const remindHoldersSweep: Sweep = {
  name: 'remind holders',
  everyMs: 10 * SECOND,
  async run(context) {
    const { db, clock, settings } = context;
    const now = clock.now();
    const { id, version, starts_at, reminded_until } = events;
    const coming = await db
      .select({ id, version, starts_at, reminded_until })
      .from(events)
      .where(
        and(
          gt(starts_at, now),
          lt(starts_at, after(now, HORIZON_MS)),
          gt(events.seats_taken, 0),
          notExists(
            db.select().from(eventSendings).where(gathersEdits(id, now)),
          ),
        ),
      );

    let reminded = 0;
    for (const event of coming) {
      const due = reminderSchema.options.filter((reminder) => {
        const at = reminderTime(reminder, event.starts_at, settings.TIME_ZONE);
        return event.reminded_until < at && at <= now;
      });
      if (due.length === 0) continue;
      await db.transaction((tx) =>
        remind({ ...context, db: tx }, event, due, now),
      );
      reminded += 1;
    }
    return reminded;
  },
};
