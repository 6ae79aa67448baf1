import { defineEndpoint, idParams, pageQuery, pageSchema } from '../core';
import { ticketSchema } from './ticket';

export const bookTicket = defineEndpoint({
  method: 'POST',
  path: '/events/:id/tickets',
  summary: 'Book a seat, or get the live ticket already held',
  params: idParams,
  reply: ticketSchema,
});

export const listMyTickets = defineEndpoint({
  method: 'GET',
  path: '/me/tickets',
  summary: 'The person’s tickets, latest event first',
  query: pageQuery,
  reply: pageSchema(ticketSchema),
});

export const getTicket = defineEndpoint({
  method: 'GET',
  path: '/tickets/:id',
  summary: 'One of the person’s tickets',
  params: idParams,
  reply: ticketSchema,
});

export const cancelTicket = defineEndpoint({
  method: 'POST',
  path: '/tickets/:id/cancel',
  summary: 'Give a seat back, with a refund if it was paid',
  params: idParams,
  reply: ticketSchema,
});
