import { z } from 'zod';
import {
  daySchema,
  idSchema,
  instantSchema,
  languageSchema,
  regionSchema,
  roleSchema,
} from '../core';
import { notifPrefsSchema, reminderSchema } from './preferences';

export const userSchema = z.object({
  id: idSchema,
  /** Null only for an Apple account whose token carried no address. */
  email: z.string().nullable(),
  username: z.string(),
  has_password: z.boolean(),
  first_name: z.string(),
  last_name: z.string(),
  phone: z.string().nullable(),
  birth_date: daySchema.nullable(),
  city: z.string().nullable(),
  tax_code: z.string().nullable(),
  roles: z.array(roleSchema),
  language: languageSchema,
  privacy_consent_at: instantSchema,
  marketing_consent: z.boolean(),
  notif_prefs: notifPrefsSchema,
  /** Where new events are announced from. Null means every region. */
  followed_regions: z.array(regionSchema).nullable(),
  usual_reminders: z.array(reminderSchema),
  quiet_hours: z.boolean(),
  created_at: instantSchema,
  /** Always null: deleting an account erases it. */
  deleted_at: instantSchema.nullish().meta({ default: null }),
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export function fullName(
  person: Pick<User, 'first_name' | 'last_name'>,
): string {
  return `${person.first_name} ${person.last_name}`;
}
