import type { Notice } from '@arengo/contract/notifications';
import { and, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Db } from '../../platform/database/connection';
import { wasSentTo } from '../audience';
import { broadcasts, notices } from '../tables';
import { broadcastReadAt } from './readMarks';

export interface Entry extends Omit<Notice, 'created_at' | 'read_at'> {
  userId: string;
  created_at: Date;
  read_at: Date | null;
}

interface Choice {
  where: SQL | undefined;
  order?: SQL[];
  limit?: number;
}

export const isInInbox = sql`${notices.state} = 'sent'`;

/** `where` is a condition on `notices`. */
export function personalEntries(
  db: Db,
  { where, order = [], limit }: Choice,
): Promise<Entry[]> {
  const entries = db
    .select({
      userId: notices.user_id,
      id: notices.id,
      kind: notices.kind,
      topic: notices.topic,
      title: notices.title,
      body: notices.body,
      data: notices.data,
      quiet_hours: notices.quiet_hours,
      created_at: notices.send_at,
      read_at: notices.read_at,
    })
    .from(notices)
    .where(and(isInInbox, where))
    .orderBy(...order);
  return limit ? entries.limit(limit) : entries;
}

/** `where` is a condition on `users` and `broadcasts`. */
export function broadcastEntries(
  db: Db,
  { where, order = [], limit }: Choice,
): Promise<Entry[]> {
  const wording = sql`${broadcasts.wording} -> ${users.language}`;
  const entries = db
    .select({
      userId: users.id,
      id: broadcasts.id,
      kind: broadcasts.kind,
      topic: broadcasts.topic,
      title: sql<string>`${wording} ->> 'title'`,
      body: sql<string>`${wording} ->> 'body'`,
      data: broadcasts.data,
      quiet_hours: broadcasts.quiet_hours,
      created_at: sql`${broadcasts.sent_at}`.mapWith(broadcasts.due_at),
      read_at: broadcastReadAt,
    })
    .from(broadcasts)
    .innerJoin(users, wasSentTo)
    .where(where)
    .orderBy(...order);
  return limit ? entries.limit(limit) : entries;
}
