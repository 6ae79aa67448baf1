import {
  MAX_UNREAD,
  getNotificationStatus,
  type DevicePlatform,
  type NotificationStatus,
} from '@arengo/contract/notifications';
import { sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Caller } from '../../platform/http/access';
import { route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { wasSentTo } from '../audience';
import { canPushTo } from '../push/gorush';
import { broadcasts, deviceTokens, notices } from '../tables';
import { isInInbox } from './entries';
import { isUnreadBy } from './readMarks';

const statusOfSession = prepared((db) =>
  db
    .select({
      unread: sql<number>`count(*)::int`,
      platforms: sql<
        DevicePlatform[]
      >`array(select platform from ${deviceTokens} where session_id = ${sql.placeholder('sessionId')})`,
    })
    .from(
      sql`(
        select from ${notices}
        where ${notices.user_id} = ${sql.placeholder('id')} and ${isInInbox} and ${notices.read_at} is null
        union all
        select from ${broadcasts} join ${users} on ${wasSentTo}
        where ${users.id} = ${sql.placeholder('id')} and ${isUnreadBy(sql.placeholder('id'))}
        limit ${MAX_UNREAD}) unread`,
    )
    .prepare('notification_status'),
);

export async function readStatus(
  { db, settings }: Context,
  { id, sessionId }: Caller,
): Promise<NotificationStatus> {
  const { unread, platforms } = found(
    await statusOfSession(db).execute({ id, sessionId }),
  );
  const canPush = platforms.some((platform) => canPushTo(settings, platform));
  return { unread, reminder_owner: canPush ? 'server' : 'phone' };
}

export const getStatusRoute = route(
  getNotificationStatus,
  (context, { caller }) => readStatus(context, caller),
);
