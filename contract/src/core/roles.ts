import { z } from 'zod';

/** "Member" is not a role: it follows from an active membership. */
export const roleSchema = z.enum([
  'supporter',
  'staff',
  'reviewer',
  'moderator',
  'editor',
  'admin',
]);
export type Role = z.infer<typeof roleSchema>;

/** Anyone, any signed-in person, or a person with one of these roles. */
export type Access = 'open' | 'signed_in' | readonly Role[];

export const EDITORS = ['editor', 'admin'] as const satisfies Access;
export const ADMINS = ['admin'] as const satisfies Access;

export function rolesAllow(roles: readonly Role[], access: Access): boolean {
  return (
    typeof access === 'string' || access.some((role) => roles.includes(role))
  );
}
