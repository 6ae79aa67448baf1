import { z } from 'zod';
import { userSchema } from '../accounts';
import {
  EDITORS,
  defineEndpoint,
  idParams,
  idSchema,
  instantSchema,
  pageQuery,
  pageSchema,
  proseSchema,
} from '../core';
import { deliveryCountsSchema } from '../notifications';
import { cancelEvent, createEvent, updateEvent } from './editorEndpoints';

export const noticePreviewSchema = z.object({
  /** Null if saving would send nothing. */
  notice: z
    .object({
      title: z.string(),
      body: z.string(),
      /** Leaves out whoever has the topic off. */
      people: z.int(),
    })
    .nullable(),
});
export type NoticePreview = z.infer<typeof noticePreviewSchema>;

/** A notice that an editor caused, as a whole: its text, and what became of it. */
export const eventSendingSchema = z.object({
  id: idSchema,
  kind: z.enum([
    'event_new',
    'event_changed',
    'event_cancelled',
    'event_message',
  ]),
  title: z.string(),
  body: z.string(),
  created_at: instantSchema,
  send_at: instantSchema,
  counts: deliveryCountsSchema,
});
export type EventSending = z.infer<typeof eventSendingSchema>;

export const unreachedHolderSchema = userSchema.pick({
  id: true,
  first_name: true,
  last_name: true,
  email: true,
  phone: true,
});
export type UnreachedHolder = z.infer<typeof unreachedHolderSchema>;

export const messageHolders = defineEndpoint({
  method: 'POST',
  path: '/admin/events/:id/messages',
  summary: 'Write to those who hold a ticket',
  access: EDITORS,
  params: idParams,
  body: z.object({ body: proseSchema(1, 2000) }),
});

export const previewNewEvent = defineEndpoint({
  ...createEvent,
  path: '/admin/events/preview',
  summary: 'What publishing this event would send',
  reply: noticePreviewSchema,
});

export const previewEventUpdate = defineEndpoint({
  ...updateEvent,
  method: 'POST',
  path: '/admin/events/:id/preview',
  summary: 'What this change would send',
  reply: noticePreviewSchema,
});

export const previewCancellation = defineEndpoint({
  ...cancelEvent,
  path: '/admin/events/:id/cancel/preview',
  summary: 'What cancelling would send and refund',
  reply: noticePreviewSchema.extend({
    refunds: z.int(),
    refund_cents: z.int(),
  }),
});

export const previewMessage = defineEndpoint({
  ...messageHolders,
  path: '/admin/events/:id/messages/preview',
  summary: 'What this message would send',
  reply: noticePreviewSchema,
});

export const listEventSendings = defineEndpoint({
  method: 'GET',
  path: '/admin/events/:id/sendings',
  summary: 'What was sent about an event, newest first, with its counts',
  access: EDITORS,
  params: idParams,
  query: pageQuery,
  reply: pageSchema(eventSendingSchema),
});

export const listUnreachedHolders = defineEndpoint({
  method: 'GET',
  path: '/admin/event-sendings/:id/unreached',
  summary:
    'Holders who got no push or e-mail of a change or cancellation, and have not read it',
  access: EDITORS,
  params: idParams,
  query: pageQuery,
  reply: pageSchema(unreachedHolderSchema),
});
