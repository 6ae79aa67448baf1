import { defineEndpoint, idParams, pageQuery, pageSchema } from '../core';
import {
  listedSupportTicketSchema,
  newSupportMessageSchema,
  supportTicketSchema,
  supportTopicSchema,
} from './supportTicket';

export const listSupportTickets = defineEndpoint({
  method: 'GET',
  path: '/support/tickets',
  summary: 'Your requests for support, latest message first',
  query: pageQuery,
  reply: pageSchema(listedSupportTicketSchema),
});

export const getSupportTicket = defineEndpoint({
  method: 'GET',
  path: '/support/tickets/:id',
  summary: 'One of your requests, with the team’s replies',
  params: idParams,
  reply: supportTicketSchema,
});

export const openSupportTicket = defineEndpoint({
  method: 'POST',
  path: '/support/tickets',
  summary: 'Write to the team',
  body: newSupportMessageSchema.extend({ topic: supportTopicSchema }),
  reply: supportTicketSchema,
});

export const addSupportMessage = defineEndpoint({
  method: 'POST',
  path: '/support/tickets/:id/messages',
  summary: 'Add a message to your request',
  params: idParams,
  body: newSupportMessageSchema,
  reply: supportTicketSchema,
});

export const closeSupportTicket = defineEndpoint({
  method: 'POST',
  path: '/support/tickets/:id/close',
  summary: 'Close your request',
  params: idParams,
  reply: supportTicketSchema,
});
