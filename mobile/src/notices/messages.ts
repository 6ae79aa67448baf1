import type { Notice } from '@arengo/contract/notifications';
import type { MessageData, PushMessage } from '../services/PushService';

/** A notice as its push would carry it. */
export function asMessage({
  id,
  kind,
  topic,
  title,
  body,
  data,
}: Notice): PushMessage {
  return { title, body, data: { ...data, id, kind, topic } };
}

/** The same by whichever road a message comes, even for the phone's and the server's copies of a reminder. */
export function keyOf({ id, ticket_id, reminder_at }: MessageData): string {
  return reminder_at ? `${ticket_id}@${reminder_at}` : String(id);
}
