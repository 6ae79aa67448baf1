import { z } from 'zod';
import {
  defineEndpoint,
  defineProblems,
  defineSocket,
  idParams,
  instantSchema,
  pageQuery,
  pageSchema,
  saying,
} from '../core';
import { noticeSchema } from './notice';

export const notificationProblems = defineProblems({
  all_topics_off: {
    status: 409,
    en: 'Every topic is off. Turn one on to get a test.',
    it: 'Tutti gli argomenti sono disattivati. Attivane uno per ricevere la prova.',
  },
});

export const devicePlatformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof devicePlatformSchema>;

/** Unread notices are counted up to here, which a badge shows as 99+. */
export const MAX_UNREAD = 100;

export const notificationStatusSchema = z.object({
  unread: z.int(),
  /** The server, if it can push to this session's phone. Otherwise the phone schedules its own. */
  reminder_owner: z.enum(['server', 'phone']),
});
export type NotificationStatus = z.infer<typeof notificationStatusSchema>;

export const registerDevice = defineEndpoint({
  method: 'POST',
  path: '/me/device-tokens',
  summary: 'Push to this phone for as long as the session lasts',
  body: z.object({
    token: z
      .string()
      .trim()
      .max(1024, { abort: true })
      .refine(
        (token) => /^[!-~]+$/.test(token),
        saying({
          en: 'This is not a device token.',
          it: 'Questo non è un token di dispositivo.',
        }),
      ),
    platform: devicePlatformSchema,
  }),
  reply: notificationStatusSchema,
});

export const removeDevice = defineEndpoint({
  method: 'DELETE',
  path: '/me/device-tokens',
  summary: 'Stop pushing to this session’s phone',
  reply: notificationStatusSchema,
});

export const listNotices = defineEndpoint({
  method: 'GET',
  path: '/me/notifications',
  summary: 'The inbox, newest first',
  query: pageQuery,
  reply: pageSchema(noticeSchema),
});

export const getNotificationStatus = defineEndpoint({
  method: 'GET',
  path: '/me/notifications/status',
  summary: 'The unread count, and who owns this phone’s reminders',
  reply: notificationStatusSchema,
});

export const markNoticeRead = defineEndpoint({
  method: 'POST',
  path: '/me/notifications/:id/read',
  summary: 'Mark a notice as read',
  params: idParams,
  reply: notificationStatusSchema,
});

export const markAllNoticesRead = defineEndpoint({
  method: 'POST',
  path: '/me/notifications/read',
  summary: 'Mark every notice as read, or those up to the newest one seen',
  body: z.object({ until: instantSchema.optional() }),
  reply: notificationStatusSchema,
});

export const sendTestNotice = defineEndpoint({
  method: 'POST',
  path: '/me/notifications/test',
  summary: 'Send a test notice to oneself',
  reply: notificationStatusSchema,
});

export const noticesSocket = defineSocket({
  path: '/ws/notifications',
  message: z.object({
    type: z.literal('notice.created'),
    notice: noticeSchema,
  }),
});
