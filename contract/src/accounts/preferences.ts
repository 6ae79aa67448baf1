import { z } from 'zod';

export const notifPrefsSchema = z.object({
  events: z.boolean(),
  news: z.boolean(),
  community: z.boolean(),
  candidacy: z.boolean(),
});
export type NotifPrefs = z.infer<typeof notifPrefsSchema>;

export const topicSchema = notifPrefsSchema.keyof();
export type Topic = z.infer<typeof topicSchema>;

export const reminderSchema = z.enum([
  'week_before',
  'evening_before',
  'two_hours',
  'half_hour',
]);
export type Reminder = z.infer<typeof reminderSchema>;
