import { seedMovement } from '@arengo/dev/seed/movement';
import { startStack } from '@arengo/dev/stack/startStack';
import { sql } from 'drizzle-orm';
import getPort, { portNumbers } from 'get-port';
import { randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clientFor, ok } from './client';
import { createDatabase } from './postgres';
import { startServerProcess } from './serverProcess';

/** Races and second servers need it: `test.runIf(onPostgres)`. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export interface TestStackOptions {
  /** The test logins, news and events. Without it there are only the movement's details. */
  demoContent?: boolean;
  /** Where the clock starts, past or future. Leave it out when a second server joins. */
  now?: string;
  settings?: Record<string, string>;
}

// Below the range that the system hands out, so that no connection takes the port before the stack does.
export function freePort() {
  const first = randomInt(12_000, 32_000);
  return getPort({ port: portNumbers(first, first + 100) });
}

/** The real server on an empty database of its own, with every stand-in. */
export async function startTestStack({
  demoContent = false,
  now,
  settings,
}: TestStackOptions = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'arengo-test-'));
  const database = onPostgres
    ? await createDatabase(process.env.TEST_DATABASE_URL)
    : undefined;
  const logLines: string[] = [];
  const stack = await startStack({
    port: await freePort(),
    dataDir,
    databaseUrl: database?.url,
    demoContent,
    now: now ? new Date(now) : undefined,
    settings: { LOG_LEVEL: 'info', ...settings },
    logTo: {
      write(line) {
        logLines.push(line);
        if (JSON.parse(line).level >= 50) console.error(line);
      },
    },
  });
  const { context } = stack.server;
  if (!demoContent) await seedMovement(context);
  const visitor = clientFor(stack.url);
  const processes = [];
  const moveClock = (instant?) =>
    ok(
      visitor.post('/dev/clock', {
        now: instant && new Date(instant).toISOString(),
      }),
    );

  return {
    ...stack,
    context,
    logLines,
    visitor,
    withToken: (token: string) => clientFor(stack.url, token),

    /** A new verified person, as a client with `user` and `token`. Takes `roles`, names and `language`. */
    async person(fields = {}) {
      const { token, user } = await ok(visitor.post('/dev/users', fields));
      return { ...clientFor(stack.url, token), token, user };
    },

    /** A tagged template that gives the rows. */
    query: async (strings: TemplateStringsArray, ...values) =>
      (await context.db.execute(sql(strings, ...values))).rows,

    /** ISO text of the instant this far from the server's now. */
    fromNow: (milliseconds: number) =>
      new Date(stack.clock.now().getTime() + milliseconds).toISOString(),
    /** These three resolve once every sweep and job that is due has run. */
    catchUp: () => moveClock(),
    moveClock,
    advance: (milliseconds: number) =>
      moveClock(stack.clock.now().getTime() + milliseconds),

    async mailTo(address: string) {
      await moveClock();
      return (
        await ok(visitor.get(`/dev/mail?to=${encodeURIComponent(address)}`))
      ).items;
    },

    async startSecondServer() {
      const second = await startServerProcess({
        ...stack.environment,
        LOG_LEVEL: 'error',
      });
      processes.push(second);
      return second;
    },

    async stop() {
      await Promise.all(processes.map((second) => second.stop()));
      await stack.stop();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;
