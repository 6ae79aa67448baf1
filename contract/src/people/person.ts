import { z } from 'zod';
import { userSchema } from '../accounts';
import { roleSchema } from '../core';
import { membershipSchema } from '../membership';

export const namedPersonSchema = userSchema.pick({
  id: true,
  first_name: true,
  last_name: true,
});
export type NamedPerson = z.infer<typeof namedPersonSchema>;

/** Without its QR token, which only the holder may have. */
export const heldMembershipSchema = membershipSchema.omit({ qr_token: true });
export type HeldMembership = z.infer<typeof heldMembershipSchema>;

export const listedPersonSchema = namedPersonSchema.extend({
  ...userSchema.pick({ email: true, city: true, roles: true }).shape,
  /** The one that their app shows. */
  card: heldMembershipSchema.nullable(),
  shares_tax_code: z.boolean(),
});
export type ListedPerson = z.infer<typeof listedPersonSchema>;

export const personSchema = namedPersonSchema.extend({
  ...userSchema.pick({
    email: true,
    username: true,
    phone: true,
    birth_date: true,
    city: true,
    tax_code: true,
    roles: true,
    privacy_consent_at: true,
    marketing_consent: true,
    created_at: true,
  }).shape,
  /** Changes with any correctable detail. Sent back with a correction, it detects someone else's. */
  version: z.int32(),
  /** Latest year first. */
  memberships: z.array(heldMembershipSchema),
  same_tax_code: z.array(namedPersonSchema),
});
export type Person = z.infer<typeof personSchema>;

/** Everyone is a supporter. */
export const grantedRoleSchema = roleSchema.exclude(['supporter']);
