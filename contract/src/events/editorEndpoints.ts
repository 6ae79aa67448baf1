import { z } from 'zod';
import {
  EDITORS,
  defineEndpoint,
  idParams,
  lineSchema,
  pageQuery,
  pageSchema,
  proseSchema,
} from '../core';
import { eventFieldsSchema, eventSchema } from './event';

export const editedEventSchema = eventSchema.extend({
  seats_taken: z.int(),
  /** Rises with each edit. Sent back with a change, it detects another editor's. */
  version: z.int(),
});
export type EditedEvent = z.infer<typeof editedEventSchema>;

export const listEditedEvents = defineEndpoint({
  method: 'GET',
  path: '/admin/events',
  summary: 'Coming or past events, with their fill',
  access: EDITORS,
  query: pageQuery.extend({
    when: z.enum(['coming', 'past']).default('coming'),
    q: lineSchema(0, 140).optional(),
  }),
  reply: pageSchema(editedEventSchema),
});

export const getEditedEvent = defineEndpoint({
  method: 'GET',
  path: '/admin/events/:id',
  summary: 'One event, for editing',
  access: EDITORS,
  params: idParams,
  reply: editedEventSchema,
});

export const createEvent = defineEndpoint({
  method: 'POST',
  path: '/admin/events',
  summary: 'Publish an event',
  access: EDITORS,
  body: eventFieldsSchema
    .partial({
      description: true,
      lat: true,
      lng: true,
      capacity: true,
      price_cents: true,
      members_only: true,
    })
    .extend({ announce: z.boolean().default(true) }),
  reply: editedEventSchema,
});

export const updateEvent = defineEndpoint({
  method: 'PATCH',
  path: '/admin/events/:id',
  summary: 'Change an event',
  access: EDITORS,
  params: idParams,
  body: eventFieldsSchema.extend({ version: z.int32() }).partial(),
  reply: editedEventSchema,
});

export const cancelEvent = defineEndpoint({
  method: 'POST',
  path: '/admin/events/:id/cancel',
  summary: 'Cancel an event and refund its tickets',
  access: EDITORS,
  params: idParams,
  body: z.object({ reason: proseSchema(0, 500).optional() }),
  reply: editedEventSchema,
});
