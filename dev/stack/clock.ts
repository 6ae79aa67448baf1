import type { Clock } from '@arengo/server/platform/clock';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

export interface MovableClock extends Clock {
  /** From there it runs on. */
  moveTo(instant: Date): void;
}

/** The offset is kept in a file, since stored times would otherwise lie in the future after a restart. */
export function createMovableClock(file: string): MovableClock {
  let offset = existsSync(file) ? Number(readFileSync(file, 'utf8')) : 0;
  return {
    now: () => new Date(Date.now() + offset),
    moveTo(instant) {
      offset = instant.getTime() - Date.now();
      writeFileSync(file, String(offset));
    },
  };
}
