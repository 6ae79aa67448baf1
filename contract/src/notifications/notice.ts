import { z } from 'zod';
import { topicSchema } from '../accounts';
import { idSchema, instantSchema } from '../core';

export const noticeSchema = z.object({
  id: idSchema,
  /** Open, so that an installed app can show a kind that is newer than itself. */
  kind: z.string(),
  topic: topicSchema,
  title: z.string(),
  body: z.string(),
  /** What the app needs to open or draw it, such as `event_id` and `ticket_id`. */
  data: z.record(z.string(), z.unknown()),
  /** Whether its push waits for the morning. */
  quiet_hours: z.enum(['wait', 'ignore']),
  created_at: instantSchema,
  read_at: instantSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** What a push carries beside its text: its notice's id, kind and topic, and that notice's `data`. */
export const pushDataSchema = noticeSchema
  .pick({ id: true, kind: true, topic: true })
  .loose();
export type PushData = z.infer<typeof pushDataSchema>;
