import { connectDatabase } from '@arengo/server/platform/database/connection';
import { readSettings } from '@arengo/server/platform/settings';
import {
  newInstall,
  openForBusiness,
  scratchFolder,
} from '@arengo/test/newInstall';
import { runArengo } from '@arengo/test/serverProcess';
import { freePort } from '@arengo/test/stack';
import { clientFor, ok, onPostgres, stackForSuite } from '@arengo/test/vitest';
import { sql } from 'drizzle-orm';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';

const STACK_FRAME = /^\s+at /m;

test('--help and --version need no settings', async () => {
  expect((await runArengo(['--version'], {})).output).toMatch(
    /^\d+\.\d+\.\d+\n$/,
  );
  expect((await runArengo(['--help'], {})).output).toMatch(
    /serve[^]*admin <email>[^]*check/,
  );
});

test('missing and wrong settings are all named, with no stack trace', async () => {
  const file = path.join(await scratchFolder(), 'arengo.env');
  await writeFile(
    file,
    'PUBLIC_URL=app.example.org\r\nMAIL_FROM="Us <us@example.org>"\r\n',
  );
  const { code, output } = await runArengo(['serve', '--settings', file], {});

  expect(code).toBe(1);
  expect(output).toMatch(
    /DATABASE_URL is missing\s+SMTP_URL is missing\s+PUBLIC_URL must start with/,
  );
  expect(output).not.toMatch(STACK_FRAME);
});

test.each(['utf8', 'utf16le'])(
  'a settings file that Windows saved as %s is read, under the environment',
  async (encoding) => {
    const file = path.join(await scratchFolder(), 'arengo.env');
    await writeFile(
      file,
      '\ufeffMAIL_FROM=us@example.org\r\nPUBLIC_URL=https://app.example.org\r\nPORT=eighty\r\n',
      encoding,
    );
    const { output } = await runArengo(['serve', '--settings', file], {
      PORT: '80',
    });
    expect(output.match(/[A-Z_]{4,}/g)).toEqual(['DATABASE_URL', 'SMTP_URL']);
  },
);

describe.runIf(onPostgres)('on PostgreSQL', () => {
  const stack = stackForSuite();

  test('two servers that start at once on an empty database both serve it', async () => {
    const install = await newInstall();
    const [first, second] = await Promise.all([
      install.serve(),
      install.serve(),
    ]);
    const { member } = await openForBusiness(install, first.url);

    const { items } = await ok(
      clientFor(second.url, member.token).get('/me/tickets'),
    );
    expect(items).toMatchObject([{ status: 'checked_in' }]);
  });

  test('migrations that begin at the same instant take turns', async () => {
    const settings = readSettings((await newInstall()).environment);
    const outcomes = await Promise.allSettled(
      Array.from({ length: 4 }, () => {
        const database = connectDatabase(settings, stack.context.log);
        return database.migrate().finally(database.close);
      }),
    );
    expect(outcomes.map(({ status }) => status)).not.toContain('rejected');
  });

  test('a port in use ends `serve` with one line that says so', async () => {
    const { code, output } = await runArengo(['serve'], stack.environment);
    expect([code, output]).toEqual([
      1,
      expect.stringMatching(/^.*already in use.*\n$/),
    ]);
  });

  test('`admin` promotes an existing person, however the address is typed', async () => {
    const person = await stack.person({ roles: ['staff'] });
    await runArengo(
      ['admin', ` ${person.user.email.toUpperCase()}`],
      stack.environment,
    );
    expect((await ok(person.get('/me'))).roles).toEqual([
      'supporter',
      'staff',
      'admin',
    ]);
  });

  test('`check` passes when everything answers', async () => {
    const { code, output } = await runArengo(['check'], stack.environment);
    expect([code, output.match(/^ok /gm).length]).toEqual([0, 5]);
  });

  test('`check` names each thing to mend', async () => {
    const { code, output } = await runArengo(['check'], {
      ...stack.environment,
      DATABASE_URL: `${stack.environment.DATABASE_URL}_missing`,
      SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
      PAYMENT_GATEWAY_KEY: 'wrong',
      PUSH_GATEWAY_AUTHORIZATION: 'wrong',
    });

    expect(code).toBe(1);
    for (const line of [
      /FAILED +Database.*does not exist/,
      /FAILED +Mail.*ECONNREFUSED/,
      /FAILED +Payment.*401/,
      /FAILED +Push.*401/,
    ])
      expect(output).toMatch(line);
    expect(output).not.toMatch(STACK_FRAME);
  });

  test('SIGTERM lets a request under way finish, then ends the server', async () => {
    const server = await stack.startSecondServer();
    const { token, user } = await stack.person();
    let request;
    let hasStopped = false;

    await stack.context.db.transaction(async (tx) => {
      await tx.execute(sql`select from users where id = ${user.id} for update`);
      request = clientFor(server.url, token).patch('/me', {
        first_name: 'Irene',
      });
      await expect
        .poll(
          () =>
            stack.query`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
        .toHaveLength(1);
      void server.stop().then(() => (hasStopped = true));
      await expect
        .poll(() =>
          fetch(`${server.url}/health`).then(
            ({ ok }) => ok,
            () => false,
          ),
        )
        .toBe(false);
    });

    expect((await ok(request)).first_name).toBe('Irene');
    // The client keeps its connection alive, so the server must hang up.
    await expect.poll(() => hasStopped).toBe(true);
  });
});
