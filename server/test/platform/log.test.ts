import { createLog } from '@arengo/server/platform/log';
import { stackForSuite } from '@arengo/test/vitest';
import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';

const stack = stackForSuite();

async function logOf(failing) {
  const lines = [];
  const log = createLog(
    { LOG_LEVEL: 'info' },
    { write: (line) => lines.push(line) },
  );
  await failing.catch((err) => log.error({ err }, 'failed'));
  return lines.join('');
}

test('a failed query is logged without its values', async () => {
  const logged = await logOf(stack.query`select ${'ZZZTST57C54H501Y'}::int`);
  expect(logged).toContain('22P02');
  expect(logged).not.toContain('ZZZTST');
});

test('a refused e-mail is logged without its address', async () => {
  stack.standIns.mail.refuseWith = 450;
  const logged = await logOf(
    stack.context.mailer.send({
      to: 'giulia@example.org',
      subject: 'Hello',
      language: 'en',
      heading: 'Hello',
      blocks: [],
    }),
  );
  expect(logged).toContain('was refused');
  expect(logged).not.toContain('giulia');
});

test('a query that never reached the database is logged with the reason', async () => {
  const timeout = new Error('timeout exceeded when trying to connect');
  const logged = await logOf(
    Promise.reject(
      new DrizzleQueryError('select $1', ['ZZZTST57C54H501Y'], timeout),
    ),
  );
  expect(logged).toContain('timeout exceeded');
  expect(logged).not.toContain('ZZZTST');
});
