import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

const ADDRESS = /[^\s<>"'()]+@[^\s<>"'()]+/g;

/**
 * Errors quote what they were given: Drizzle the bound values, PostgreSQL the
 * offending one, an SMTP server the recipient. None of that may reach a log.
 */
function describeError(thrown: unknown): object {
  if (!(thrown instanceof Error)) return { type: typeof thrown };
  const frames = thrown.stack
    ?.replace(thrown.message, '')
    .match(/^ {4}at .*/gm)
    ?.map((frame) => frame.trim());
  if (thrown instanceof DrizzleQueryError) {
    const { code, constraint } = (thrown.cause ?? {}) as {
      code?: string;
      constraint?: string;
    };
    return {
      type: 'QueryError',
      query: thrown.query,
      code,
      constraint,
      // With no code it is the driver's own fault, such as a timeout, which quotes no value.
      cause: code ? undefined : describeError(thrown.cause),
      frames,
    };
  }
  return {
    type: thrown.name,
    message: thrown.message.replace(ADDRESS, '[address]'),
    code: (thrown as NodeJS.ErrnoException).code,
    cause: thrown.cause === undefined ? undefined : describeError(thrown.cause),
    frames,
  };
}

export function createLog(
  settings: Pick<Settings, 'LOG_LEVEL'>,
  destination?: DestinationStream,
): Log {
  return pino(
    {
      level: settings.LOG_LEVEL,
      base: null,
      serializers: { err: describeError },
    },
    destination,
  );
}
