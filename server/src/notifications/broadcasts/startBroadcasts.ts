import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Sweep } from '../../platform/sweeps';
import { announceBroadcast } from '../inbox/liveInbox';
import { handlingOf } from '../kinds';
import { BROADCAST_ADDED } from '../notify';
import { broadcastRanges, broadcasts } from '../tables';
import { POLL_MS } from '../timing';
import { PEOPLE_PER_RANGE, readAnnouncement } from './announcement';

const dueBroadcasts = prepared((db) =>
  db
    .select({ id: broadcasts.id })
    .from(broadcasts)
    .where(
      and(
        isNull(broadcasts.sent_at),
        lte(broadcasts.due_at, sql.placeholder('now')),
      ),
    )
    .orderBy(broadcasts.due_at)
    .prepare('due_broadcasts'),
);

async function start(context: Context, id: string): Promise<void> {
  const { db, clock } = context;
  const unsent = and(eq(broadcasts.id, id), isNull(broadcasts.sent_at));
  const [broadcast] = await db
    .select()
    .from(broadcasts)
    .where(unsent)
    .for('update');
  if (!broadcast) return;
  const announcement = await readAnnouncement(context, broadcast);
  if (!announcement) return void (await db.delete(broadcasts).where(unsent));

  const now = clock.now();
  const { data, quietHours } = handlingOf(announcement, now);
  await db
    .update(broadcasts)
    .set({
      sent_at: now,
      regions: announcement.audience?.regions,
      members_of: announcement.audience?.membersOf,
      wording: announcement.wording,
      quiet_hours: quietHours,
      data,
    })
    .where(unsent);
  await db.execute(sql`
    insert into ${broadcastRanges} (broadcast_id, first_seq, due_at)
    select ${id}::uuid, first_seq, ${now}::timestamptz
    from generate_series(1, (select coalesce(max(seq), 1) from ${users}), ${PEOPLE_PER_RANGE}::int) first_seq`);
  await announceBroadcast(context, id);
}

/** Puts due broadcasts in every inbox at once, and cuts their pushes into ranges of people. */
export const startBroadcasts: Sweep = {
  name: 'start broadcasts',
  everyMs: POLL_MS,
  wakesOn: BROADCAST_ADDED,
  async run(context) {
    const due = await dueBroadcasts(context.db).execute({
      now: context.clock.now(),
    });
    for (const { id } of due)
      await context.db.transaction((db) => start({ ...context, db }, id));
    return due.length;
  },
};
