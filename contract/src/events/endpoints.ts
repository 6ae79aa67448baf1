import {
  defineEndpoint,
  idParams,
  pageQuery,
  pageSchema,
  typedRegionSchema,
} from '../core';
import { eventSchema, eventTypeSchema } from './event';

export const listEvents = defineEndpoint({
  method: 'GET',
  path: '/events',
  summary: 'Events that have not ended, soonest first',
  access: 'open',
  query: pageQuery.extend({
    type: eventTypeSchema.optional(),
    region: typedRegionSchema.optional(),
  }),
  reply: pageSchema(eventSchema),
});

export const getEvent = defineEndpoint({
  method: 'GET',
  path: '/events/:id',
  summary: 'One event',
  access: 'open',
  params: idParams,
  reply: eventSchema,
});

export const getEventCalendar = defineEndpoint({
  method: 'GET',
  path: '/events/:id/calendar.ics',
  summary: 'The event as a calendar entry',
  access: 'open',
  params: idParams,
  produces: 'text/calendar',
});
