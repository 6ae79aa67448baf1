import { z } from 'zod';
import { defineEndpoint, lineSchema } from '../core';
import { notifPrefsSchema } from './preferences';
import { userSchema } from './user';

export const getMe = defineEndpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in person',
  reply: userSchema,
});

export const updateMe = defineEndpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change profile fields and preferences',
  body: userSchema
    .pick({
      language: true,
      followed_regions: true,
      usual_reminders: true,
      quiet_hours: true,
    })
    .extend({
      first_name: lineSchema(1, 60),
      last_name: lineSchema(1, 60),
      marketing_consent: z.boolean(),
      notif_prefs: notifPrefsSchema.partial(),
    })
    .partial(),
  reply: userSchema,
});

export const signOut = defineEndpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this session',
});
