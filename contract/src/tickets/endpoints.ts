import { z } from 'zod';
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

export const setTicketReminders = defineEndpoint({
  method: 'PUT',
  path: '/tickets/:id/reminders',
  summary: 'Choose this ticket’s reminders, or null for the usual ones',
  params: idParams,
  body: ticketSchema.pick({ reminders: true }),
  reply: ticketSchema,
});

export const getSeatRequest = defineEndpoint({
  method: 'GET',
  path: '/events/:id/seat-request',
  summary: 'Whether the person will be told when a seat comes free',
  params: idParams,
  reply: z.object({ asked: z.boolean() }),
});

export const requestSeat = defineEndpoint({
  ...getSeatRequest,
  method: 'PUT',
  summary: 'Ask to be told, once, when a full event has a seat again',
});

export const withdrawSeatRequest = defineEndpoint({
  ...getSeatRequest,
  method: 'DELETE',
  summary: 'Stop waiting for a seat',
});
