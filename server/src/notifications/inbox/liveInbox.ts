import { noticesSocket } from '@arengo/contract/notifications';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/connection';
import { socketRoute } from '../../platform/http/socket';
import { broadcasts, notices } from '../tables';
import { broadcastEntries, personalEntries, type Entry } from './entries';

interface Batch {
  kind: string;
  sentAt: string;
}
type Arrival = Batch | { broadcastId: string };

export const EVERY_INBOX = 'inbox';
const inboxOf = (userId: string): string => `inbox:${userId}`;

export function announceNotices(
  { db, live }: Context,
  userIds: string[],
  batch: Batch,
): Promise<void> {
  return live.publish(db, [...new Set(userIds)].map(inboxOf), batch);
}

export function announceBroadcast(
  { db, live }: Context,
  broadcastId: string,
): Promise<void> {
  return live.publish(db, [EVERY_INBOX], { broadcastId });
}

function readEntries(
  db: Db,
  arrival: Arrival,
  anyListener: SQL,
): Promise<Entry[]> {
  return 'broadcastId' in arrival
    ? broadcastEntries(db, {
        where: and(
          eq(users.id, anyListener),
          eq(broadcasts.id, arrival.broadcastId),
        ),
      })
    : personalEntries(db, {
        where: and(
          eq(notices.user_id, anyListener),
          eq(notices.kind, arrival.kind),
          eq(notices.send_at, new Date(arrival.sentAt)),
        ),
      });
}

interface Lookup {
  byPerson: Map<string, Entry[]>;
  done: Promise<void>;
}
const gathering = new Map<Arrival, Lookup>();

function startLookup(db: Db, arrival: Arrival): Lookup {
  const byPerson = new Map<string, Entry[]>();
  const done = nextTurn().then(async () => {
    gathering.delete(arrival);
    const anyListener = sql`any(${sql.param([...byPerson.keys()])}::uuid[])`;
    for (const entry of await readEntries(db, arrival, anyListener))
      byPerson.get(entry.userId)?.push(entry);
  });
  const lookup = { byPerson, done };
  gathering.set(arrival, lookup);
  return lookup;
}

/** Every socket hears of an arrival in the same turn, and they all share one query. */
async function entriesFor(
  db: Db,
  arrival: Arrival,
  userId: string,
): Promise<Entry[]> {
  const { byPerson, done } = gathering.get(arrival) ?? startLookup(db, arrival);
  byPerson.set(userId, []);
  await done;
  return byPerson.get(userId) ?? [];
}

export const noticesSocketRoute = socketRoute(
  noticesSocket,
  ({ db }, { caller, send, follow }) => {
    for (const topic of [EVERY_INBOX, inboxOf(caller.id)]) {
      follow<Arrival>(topic, async (arrival) => {
        for (const { userId, ...notice } of await entriesFor(
          db,
          arrival,
          caller.id,
        ))
          send({ type: 'notice.created', notice });
      });
    }
  },
);
