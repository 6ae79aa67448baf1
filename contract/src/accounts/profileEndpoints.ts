import { z } from 'zod';
import { defineEndpoint, languageSchema, regionSchema } from '../core';
import { citySchema, phoneSchema } from '../membership';
import {
  currentPasswordSchema,
  nameSchema,
  newPasswordSchema,
  usernameSchema,
} from './fields';
import { notifPrefsSchema, reminderSchema } from './preferences';
import { userSchema } from './user';

function choicesOf<Choice extends z.ZodType>(
  choice: Choice,
): z.ZodArray<Choice> {
  return z.array(choice).overwrite((chosen) => [...new Set(chosen)]);
}

/** A field left blank is erased. */
function erasable(field: z.ZodString): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((typed) => typed?.trim() || null)
    .pipe(field.nullable());
}

export const getMe = defineEndpoint({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in person',
  reply: userSchema,
});

export const profileSchema = z.object({
  first_name: nameSchema,
  last_name: nameSchema,
  username: usernameSchema,
  city: erasable(citySchema),
  phone: erasable(phoneSchema),
});

export const updateMe = defineEndpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change profile fields and preferences',
  body: profileSchema
    .extend({
      language: languageSchema,
      marketing_consent: z.boolean(),
      notif_prefs: notifPrefsSchema.partial(),
      followed_regions: choicesOf(regionSchema).nullable(),
      usual_reminders: choicesOf(reminderSchema),
      quiet_hours: z.boolean(),
    })
    .partial(),
  reply: userSchema,
});

export const changePassword = defineEndpoint({
  method: 'POST',
  path: '/me/password',
  summary: 'Change or set the password, and end every other session',
  body: z.object({
    /** Needed unless the account has no password yet. */
    current_password: currentPasswordSchema.optional(),
    new_password: newPasswordSchema,
  }),
  reply: userSchema,
});
