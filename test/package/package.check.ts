import { TEST_PASSWORD } from '@arengo/dev/logins';
import { ROOT } from '@arengo/dev/webBuilds';
import { exec } from 'node:child_process';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { clientFor } from '../support/client';
import {
  newInstall,
  openForBusiness,
  scratchFolder,
} from '../support/newInstall';

/** Text that only dev/ has: its password, addresses, routes, database and stand-in settings. */
const DEV_TRACES = [
  TEST_PASSWORD,
  'arengo.test',
  '/dev/users',
  '/dev/clock',
  'pglite',
  'STAND_IN',
  'Neighbourhood assembly',
];

const shell = (command: string, cwd: string) =>
  promisify(exec)(command, { cwd, maxBuffer: Infinity });

async function tracesOfDev(folder: string) {
  const files = (
    await readdir(folder, { recursive: true, withFileTypes: true })
  ).filter((entry) => entry.isFile());
  expect(files).not.toEqual([]);
  const traces = [];
  for (const { parentPath, name } of files) {
    const content = await readFile(path.join(parentPath, name));
    traces.push(
      ...DEV_TRACES.filter((trace) => content.includes(trace)).map(
        (trace) => `${name}: ${trace}`,
      ),
    );
  }
  return traces;
}

async function packTarball(folder: string) {
  const { stdout } = await shell(
    `npm pack --silent --pack-destination "${folder}"`,
    ROOT,
  );
  return path.join(folder, stdout.trim().split('\n').at(-1));
}

test.each([
  ['the packed tarball', packTarball],
  ['a git URL', async () => `git+${pathToFileURL(ROOT)}`],
])(
  'installed from %s, it goes from an empty database to a check-in',
  async (_title, source) => {
    const folder = await scratchFolder();
    await writeFile(path.join(folder, 'package.json'), '{}');
    await shell(`npm install "${await source(folder)}"`, folder);
    expect(
      await tracesOfDev(path.join(folder, 'node_modules/arengo/dist')),
    ).toEqual([]);

    const install = await newInstall([
      path.join(folder, 'node_modules/.bin/arengo'),
    ]);
    expect((await install.run('check')).code).toBe(0);
    const { url } = await install.serve();
    await openForBusiness(install, url);

    const visitor = clientFor(url);
    expect(
      (await visitor.post('/dev/users', { roles: ['admin'] })).status,
    ).toBe(404);
    for (const page of ['/app/', '/office/']) {
      const [, script] = /<script[^>]* src="([^"]+)"/.exec(
        String((await visitor.get(page)).body),
      );
      expect((await visitor.get(script)).headers.get('content-type')).toContain(
        'javascript',
      );
    }
    const served = await readdir(
      path.join(folder, 'node_modules/arengo/dist/app'),
      { recursive: true },
    );
    expect(served).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/Figtree.*\.ttf$/),
        expect.stringMatching(/\.wasm$/),
      ]),
    );
  },
);

test('the iOS and Android bundles export, and hold nothing from dev/', async () => {
  await shell('npm run export:phones --workspace mobile', ROOT);
  expect(await tracesOfDev(path.join(ROOT, '.cache/phones'))).toEqual([]);
});
