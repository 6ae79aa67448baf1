import type { User } from '@arengo/contract/accounts';
import { rolesAllow, type Access } from '@arengo/contract/core';
import type { Movement } from '@arengo/contract/movement';
import {
  createFormatter,
  wallClock,
  type Formatter,
} from '@arengo/contract/time';
import { createContext, use } from 'react';
import { serverNow } from '../api/serverClock';
import { useLanguage } from '../i18n/language';

interface Office {
  me: User;
  movement: Movement;
}

export const OfficeContext = createContext<Office | undefined>(undefined);

export function useOffice(): Office {
  const office = use(OfficeContext);
  if (!office) throw new Error('useOffice needs the office layout around it');
  return office;
}

/** Whether to offer something. The server makes the real check. */
export function useMay(): (access: Access) => boolean {
  const { roles } = useOffice().me;
  return (access) => rolesAllow(roles, access);
}

/** Dates in the movement's zone, and amounts, in the reader's language. */
export function useFormat(): Formatter {
  return createFormatter(useLanguage(), useOffice().movement.time_zone);
}

export function useThisYear(): number {
  return wallClock(serverNow(), useOffice().movement.time_zone).year();
}
