import { HOUR } from '@arengo/contract/time';
import { lte } from 'drizzle-orm';
import type { Sweep } from '../platform/sweeps';
import { appleNonces } from './apple/tables';
import { guessCounts, mailedCodes, registrations, sessions } from './tables';

const EXPIRING = [
  sessions,
  mailedCodes,
  registrations,
  guessCounts,
  appleNonces,
];

export const pruneExpired: Sweep = {
  name: 'prune sessions, codes and registrations',
  everyMs: HOUR,
  async run({ db, clock }) {
    for (const table of EXPIRING)
      await db.delete(table).where(lte(table.expires_at, clock.now()));
  },
};
