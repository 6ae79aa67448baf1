import { DAY, after } from '@arengo/contract/time';
import { startMailStandIn } from '@arengo/dev/standIns/mail';
import { systemClock } from '@arengo/server/platform/clock';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { registrationForm } from './accounts';
import { clientFor, ok } from './client';
import { eventFields } from './events';
import { MEMBER_DETAILS } from './payments';
import { createDatabase } from './postgres';
import { FROM_SOURCE, runArengo, startServerProcess } from './serverProcess';

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'arengo-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** What an operator starts with: an empty PostgreSQL, an SMTP server, and the four required settings. */
export async function newInstall(arengo = FROM_SOURCE) {
  const database = await createDatabase(process.env.TEST_DATABASE_URL);
  onTestFinished(database.drop);
  const mail = await startMailStandIn({ clock: systemClock });
  onTestFinished(mail.stop);
  const environment = {
    ...mail.settings,
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://app.example.org',
    FILES_DIR: await scratchFolder(),
  };

  return {
    environment,
    run: (...args: string[]) => runArengo(args, environment, arengo),
    async serve() {
      const server = await startServerProcess(
        { ...environment, LOG_LEVEL: 'warn' },
        undefined,
        arengo,
      );
      onTestFinished(() => server.stop());
      return server;
    },
    /** Waits for the next mail that holds a code. */
    nextCode: () =>
      vi.waitUntil(() => mail.received.shift()?.text.match(/^\d{6}$/m)?.[0], {
        timeout: 30_000,
      }),
  };
}

/** From the first admin to a published event, a member, a booking and a check-in, as the manual says. */
export async function openForBusiness(install, url: string) {
  const visitor = clientFor(url);
  const signIn = async (route: string, fields) => {
    const { token, user } = await ok(
      visitor.post(route, { ...fields, code: await install.nextCode() }),
    );
    return { ...clientFor(url, token), token, user };
  };

  expect(
    (await visitor.post('/auth/register', registrationForm())).body.code,
  ).toBe('registration_closed');

  const { email, password } = registrationForm();
  expect(await install.run('admin', email)).toMatchObject({
    code: 0,
    output: expect.stringContaining('Forgot password'),
  });
  await ok(visitor.post('/auth/password/forgot', { email }));
  const adminsPhone = await signIn('/auth/password/reset', { email, password });
  const admin = await signIn(
    '/auth/office/verify',
    await ok(visitor.post('/auth/office/login', { login: email, password })),
  );

  await ok(
    admin.patch('/admin/movement', {
      name: 'Piazza Viva',
      privacy_notice: 'We keep your data safe.',
    }),
  );
  await ok(
    admin.put(`/admin/fees/${new Date().getUTCFullYear() - 1}`, {
      fee_cents: 1500,
    }),
  );
  await ok(
    admin.patch(`/admin/people/${admin.user.id}/roles`, { staff: true }),
  );
  const event = await ok(
    admin.post(
      '/admin/events',
      eventFields(undefined, {
        starts_at: after(Date.now(), DAY),
        members_only: true,
      }),
    ),
  );

  const member = await signIn(
    '/auth/verify-email',
    await ok(visitor.post('/auth/register', registrationForm())),
  );
  const { year } = await ok(member.post('/me/memberships', MEMBER_DETAILS));
  await ok(admin.post(`/admin/people/${member.user.id}/memberships`, { year }));
  expect((await ok(member.get('/me/card'))).card).toMatchObject({
    status: 'active',
    fee_cents: 1500,
  });

  const { qr_token } = await ok(member.post(`/events/${event.id}/tickets`));
  const scan = await ok(
    adminsPhone.post(`/events/${event.id}/checkins`, {
      scan_id: randomUUID(),
      qr_token,
    }),
  );
  expect(scan.result).toBe('admitted');
  return { admin, member };
}
