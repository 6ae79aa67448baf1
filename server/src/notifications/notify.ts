import {
  isNull,
  isSQLWrapper,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { BroadcastKind, NoticeKind } from './kinds';
import { broadcasts, notices } from './tables';

/** Each field is a value, a placeholder, or an expression over `from`. */
export interface NewNotices<Details> {
  /** What follows FROM, with any WHERE: a notice is added for each row. Left out, one is. */
  from?: SQLWrapper;
  userId: string | SQLWrapper;
  /** What the notice is about. */
  subjectId: string | SQLWrapper;
  /** Tells apart a person's notices of one kind about one subject. */
  key?: string | SQLWrapper;
  sendAt: Date | SQLWrapper;
  /** Groups notices for `countDeliveries`. */
  sendingId?: string | SQLWrapper;
  details?: Details | SQLWrapper;
}

/** The statement that `notify` runs, for the WITH of a larger one. */
export function insertNotices<Details>(
  kind: NoticeKind<Details>,
  { from, details, ...fields }: NewNotices<NoInfer<Details>>,
  condition: SQL = sql`true`,
): SQL {
  const json = isSQLWrapper(details) ? details : JSON.stringify(details);
  // Updating waits for a sender that holds the first, which may have read the facts too early.
  const onRepeat = kind.repeats
    ? sql`update set send_at = least(${notices.send_at}, excluded.send_at), sending_id = excluded.sending_id
        where ${notices.state} = 'waiting'`
    : sql`nothing`;
  return sql`
    insert into ${notices} (user_id, kind, topic, subject_id, key, send_at, sending_id, details)
    select * from (select distinct on (1, 4, 5)
      (${fields.userId})::uuid, ${kind.name}::text, ${kind.topic}::text,
      (${fields.subjectId})::uuid, (${fields.key ?? ''})::text, (${fields.sendAt})::timestamptz,
      (${fields.sendingId ?? null})::uuid, (${json ?? null})::jsonb
    ${from && sql`from ${from}`}) added(user_id)
    where ${condition}
    on conflict (user_id, kind, subject_id, key) do ${onRepeat}`;
}

// Waits for an account that is being deleted and then skips it, where the foreign key would fail.
const STILL_HAS_ACCOUNT = sql`exists (select from users where users.id = added.user_id for key share)`;

/** Call it with the transaction that causes the notices. They are due at once unless `sendAt` is given. */
export async function notify<Details>(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  kind: NoticeKind<Details>,
  added: Omit<NewNotices<NoInfer<Details>>, 'sendAt'> & {
    sendAt?: Date | SQLWrapper;
  },
): Promise<void> {
  await db.execute(
    insertNotices(
      kind,
      { ...added, sendAt: added.sendAt ?? clock.now() },
      STILL_HAS_ACCOUNT,
    ),
  );
}

export const BROADCAST_ADDED = 'broadcast added';

/** Calling it again for the subject only moves the time of one that has not gone yet. */
export async function broadcast(
  { db, clock, live }: Pick<Context, 'db' | 'clock' | 'live'>,
  kind: BroadcastKind,
  added: { subjectId: string; sendAt?: Date; sendingId?: string },
): Promise<void> {
  const due_at = added.sendAt ?? clock.now();
  await db
    .insert(broadcasts)
    .values({
      id: added.sendingId,
      kind: kind.name,
      topic: kind.topic,
      subject_id: added.subjectId,
      due_at,
    })
    .onConflictDoUpdate({
      target: [broadcasts.subject_id, broadcasts.kind],
      set: { due_at },
      setWhere: isNull(broadcasts.sent_at),
    });
  await live.publish(db, [BROADCAST_ADDED]);
}
