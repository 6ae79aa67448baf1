import type { User } from '@arengo/contract/accounts';
import { rolesAllow } from '@arengo/contract/core';
import type { ScreenAccess } from './Area';

export function mayOpen(
  user: User | null,
  access: ScreenAccess = 'signed_in',
): boolean {
  if (access === 'open') return true;
  if (access === 'visitor') return user === null;
  return user !== null && rolesAllow(user.roles, access);
}
