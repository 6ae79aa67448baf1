import type { Clock } from './clock';
import type { Db, Tx } from './database/connection';
import type { Live } from './live';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';
import type { Queue } from './queue';
import type { Settings } from './settings';

/** Everything that a use case may reach. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Log;
  db: Db;
  queue: Queue;
  live: Live;
  mailer: Mailer;
}

/** The context of a step that must commit, or roll back, with its caller. */
export type InTransaction = Context & { db: Tx };
