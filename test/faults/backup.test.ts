import { ROOT } from '@arengo/dev/webBuilds';
import { clientFor, ok, onPostgres, stackForSuite } from '@arengo/test/vitest';
import { exec } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { book, holderOf, publishEvent } from '../support/events';
import { scratchFolder } from '../support/newInstall';
import { startPostgres } from '../support/postgres';
import { findPostgresProgram } from '../support/programs';
import { startServerProcess } from '../support/serverProcess';

/** Runs the commands under that heading of the manual. */
async function followManual(heading: string, cwd: string, settings) {
  const manual = await readFile(path.join(ROOT, 'docs/deploy.md'), 'utf8');
  const [, commands] = /```sh\n([^]*?)```/.exec(
    manual.split(`\n## ${heading}\n`)[1],
  );
  const PATH =
    path.dirname(findPostgresProgram('pg_dump')) +
    path.delimiter +
    process.env.PATH;
  await promisify(exec)(`set -e\n${commands}`, {
    cwd,
    env: { ...settings, PATH },
  });
}

describe.runIf(onPostgres)('a backup made as the manual says', () => {
  const stack = stackForSuite({ demoContent: true });

  test('restores to a working server on another PostgreSQL, files included', async () => {
    const event = await publishEvent(stack);
    const holder = await holderOf(stack, event);
    const staff = await stack.person({ roles: ['staff'] });
    const [document] = (await ok(stack.visitor.get('/documents'))).items;
    const folder = await scratchFolder();
    await followManual('Backup', folder, stack.environment);

    const postgres = await startPostgres();
    onTestFinished(postgres.stop);
    const settings = {
      ...stack.environment,
      DATABASE_URL: postgres.url,
      FILES_DIR: path.join(folder, 'restored'),
      LOG_LEVEL: 'error',
    };
    await followManual('Restore', folder, settings);
    const restored = await startServerProcess(settings);
    onTestFinished(() => restored.stop());

    const door = clientFor(restored.url, staff.token);
    const scan = {
      scan_id: crypto.randomUUID(),
      qr_token: holder.ticket.qr_token,
    };
    const { version } = await ok(door.get(`/events/${event.id}/door-list`));
    expect(
      (await ok(door.post(`/events/${event.id}/checkins`, scan))).result,
    ).toBe('admitted');
    await book(door, event);
    // The new PostgreSQL numbers its transactions afresh, and door lists go by those numbers.
    const changes = await ok(
      door.get(`/events/${event.id}/door-list?since=${version}`),
    );
    expect(changes.items.map(({ status }) => status).sort()).toEqual([
      'checked_in',
      'valid',
    ]);

    const file = await ok(door.get(document.file_path));
    expect(file.subarray(0, 5).toString()).toBe('%PDF-');
    expect(file).toEqual(await ok(stack.visitor.get(document.file_path)));
  });
});
