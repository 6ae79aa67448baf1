import { z } from 'zod';
import { idSchema, instantSchema, proseSchema } from '../core';

export const LONGEST_SUPPORT_MESSAGE = 3000;

export const supportTopicSchema = z.enum([
  'membership',
  'events',
  'technical',
  'other',
]);
export type SupportTopic = z.infer<typeof supportTopicSchema>;

/** `open` waits for the team, and `answered` for the person. */
export const supportStatusSchema = z.enum(['open', 'answered', 'closed']);
export type SupportStatus = z.infer<typeof supportStatusSchema>;

export const supportMessageSchema = z.object({
  id: idSchema,
  author_role: z.enum(['user', 'team']),
  body: z.string(),
  at: instantSchema,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

export const newSupportMessageSchema = z.object({
  body: proseSchema(1, LONGEST_SUPPORT_MESSAGE),
});

const ticketHeadSchema = z.object({
  id: idSchema,
  user_id: idSchema,
  topic: supportTopicSchema,
  status: supportStatusSchema,
  created_at: instantSchema,
  last_message_at: instantSchema,
});

export const listedSupportTicketSchema = ticketHeadSchema.extend({
  /** How its latest message begins. */
  excerpt: z.string(),
});
export type ListedSupportTicket = z.infer<typeof listedSupportTicketSchema>;

export const supportTicketSchema = ticketHeadSchema.extend({
  /** Oldest first. */
  messages: z.array(supportMessageSchema),
});
export type SupportTicket = z.infer<typeof supportTicketSchema>;
