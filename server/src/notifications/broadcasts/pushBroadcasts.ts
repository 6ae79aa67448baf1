import type { Localized } from '@arengo/contract/core';
import { lte, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Sweep } from '../../platform/sweeps';
import { EVERY_INBOX } from '../inbox/liveInbox';
import { handlingOf } from '../kinds';
import type { Push } from '../push/payload';
import { endOfClaim } from '../push/pushTo';
import { broadcastRanges, broadcasts, type BroadcastRow } from '../tables';
import { POLL_MS } from '../timing';
import { readAnnouncement } from './announcement';
import { pushRange } from './pushRange';

// Few, so that the gateway's queue stays short and personal notices overtake.
const RANGES_AT_ONCE = 4;

const claimRange = prepared((db) =>
  db
    .update(broadcastRanges)
    .set({ due_at: sql`${sql.placeholder('until')}` })
    .from(broadcasts)
    .where(
      sql`${broadcasts.id} = ${broadcastRanges.broadcast_id} and ${broadcastRanges}.ctid = any(array(
        select ctid from ${broadcastRanges}
        where ${lte(broadcastRanges.due_at, sql.placeholder('now'))}
        order by ${broadcastRanges.first_seq} limit 1 for update skip locked))`,
    )
    .returning({ range: broadcastRanges, broadcast: broadcasts })
    .prepare('claim_broadcast_range'),
);

async function readPushes(
  context: Context,
  broadcast: BroadcastRow,
): Promise<Localized<Push> | undefined> {
  const announcement = await readAnnouncement(context, broadcast);
  if (!announcement) return undefined;
  const { data, staleAt } = handlingOf(announcement, broadcast.due_at);
  const push = { ...broadcast, data, stale_at: staleAt };
  const { en, it } = announcement.wording;
  return { en: { ...push, ...en }, it: { ...push, ...it } };
}

const lane: Sweep = {
  name: 'push broadcasts',
  everyMs: POLL_MS,
  wakesOn: EVERY_INBOX,
  async run(context) {
    const { db, clock } = context;
    const now = clock.now();
    const [claimed] = await claimRange(db).execute({
      now,
      until: endOfClaim(now),
    });
    if (!claimed) return 0;
    const { range, broadcast } = claimed;
    await pushRange(context, range, await readPushes(context, broadcast));
    return 1;
  },
};

/** Side by side, so that one reads its people while another waits for the gateway. */
export const pushBroadcasts: Sweep[] = Array.from(
  { length: RANGES_AT_ONCE },
  () => ({
    ...lane,
  }),
);
