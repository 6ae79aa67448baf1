import { z } from 'zod';
import { userSchema } from '../accounts';
import {
  ADMINS,
  defineEndpoint,
  idParams,
  pageQuery,
  pageSchema,
} from '../core';
import {
  listedSupportTicketSchema,
  newSupportMessageSchema,
  supportStatusSchema,
  supportTicketSchema,
} from './supportTicket';

const person = userSchema.pick({
  id: true,
  first_name: true,
  last_name: true,
  email: true,
  language: true,
});

const listedDeskTicketSchema = listedSupportTicketSchema.extend({ person });
export type ListedDeskTicket = z.infer<typeof listedDeskTicketSchema>;

const deskTicketSchema = supportTicketSchema.extend({ person });
export type DeskTicket = z.infer<typeof deskTicketSchema>;

/** How many messages the admin had before them. It detects one that came meanwhile. */
const messages_seen = z.int32().optional();

export const listDeskTickets = defineEndpoint({
  method: 'GET',
  path: '/admin/support',
  summary: 'Requests by status; open ones oldest first',
  access: ADMINS,
  query: pageQuery.extend({ status: supportStatusSchema.default('open') }),
  reply: pageSchema(listedDeskTicketSchema),
});

export const getDeskTicket = defineEndpoint({
  method: 'GET',
  path: '/admin/support/:id',
  summary: 'One request, with its person and messages',
  access: ADMINS,
  params: idParams,
  reply: deskTicketSchema,
});

export const answerDeskTicket = defineEndpoint({
  method: 'POST',
  path: '/admin/support/:id/messages',
  summary: 'Reply to a request, in the app and by e-mail',
  access: ADMINS,
  params: idParams,
  body: newSupportMessageSchema.extend({ messages_seen }),
  reply: deskTicketSchema,
});

export const closeDeskTicket = defineEndpoint({
  method: 'POST',
  path: '/admin/support/:id/close',
  summary: 'Close a request',
  access: ADMINS,
  params: idParams,
  body: z.object({ messages_seen }),
  reply: deskTicketSchema,
});
