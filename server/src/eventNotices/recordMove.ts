import { HOUR, MINUTE, after } from '@arengo/contract/time';
import { and, isNull } from 'drizzle-orm';
import { hasMoved, timeAndPlaceOf } from '../events/showEvent';
import type { EventRow } from '../events/tables';
import type { Context } from '../platform/context';
import { tickets } from '../tickets/tables';
import { holdersOf, notifyAboutTickets } from './holderNotice';
import { eventChanged, wordChange } from './kinds/eventChanged';
import { startsBy } from './nearness';
import { gathersEdits, recordSending } from './sendings';
import { eventSendings } from './tables';

const GATHER_EDITS_MS = 2 * MINUTE;
const TOO_NEAR_TO_WAIT_MS = 3 * HOUR;

/** Schedules the notice of a locked event's move, and returns what else the move changes in its row. */
export async function recordMove(
  context: Context,
  event: EventRow,
  edited: EventRow,
): Promise<Pick<EventRow, 'moved_from' | 'reminded_until'>> {
  const { db, clock } = context;
  const now = clock.now();
  const from = timeAndPlaceOf(event);
  const to = timeAndPlaceOf(edited);
  const [gathering] = await db
    .select()
    .from(eventSendings)
    .where(gathersEdits(event.id, now));
  const before = gathering?.before_edits ?? {
    plan: from,
    moved_from: event.moved_from,
    reminded_until: event.reminded_until.toISOString(),
  };
  const undone = !hasMoved(before.plan, to);

  const sendAt = startsBy(
    [before.plan, from, to],
    after(now, TOO_NEAR_TO_WAIT_MS),
  )
    ? now
    : (gathering?.send_at ?? after(now, GATHER_EDITS_MS));
  const sendingId = await recordSending(
    context,
    {
      id: gathering?.id,
      event_id: event.id,
      kind: 'event_changed',
      before_edits: before,
      send_at: sendAt,
    },
    (reader) =>
      wordChange(edited.title, undone ? from : before.plan, to, reader),
  );
  await db
    .update(tickets)
    .set({ booked_for: from })
    .where(and(holdersOf(event.id), isNull(tickets.booked_for)));
  await notifyAboutTickets(context, eventChanged, holdersOf(event.id), {
    sendAt,
    sendingId,
  });

  return {
    moved_from: undone ? before.moved_from : before.plan,
    // A reminder that the move put in the past would only repeat the change notice.
    reminded_until:
      to.starts_at === before.plan.starts_at
        ? new Date(before.reminded_until)
        : now,
  };
}
