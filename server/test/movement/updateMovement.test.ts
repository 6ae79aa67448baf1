import { ok, onPostgres, stackForSuite } from '@arengo/test/vitest';
import { beforeEach, expect, test } from 'vitest';

const stack = stackForSuite();
let admin;
const save = (fields) => admin.patch('/admin/movement', fields);
const published = () => ok(stack.visitor.get('/movement'));

beforeEach(async () => {
  admin = await stack.person({ roles: ['admin'] });
  await stack.query`delete from movement`;
});

test('the first save on a new install is what the app then shows', async () => {
  const { version } = await ok(admin.get('/admin/movement'));
  await ok(
    save({
      name: ' Città  Futura ',
      contact_email: 'Info@Example.org',
      version,
    }),
  );

  expect(await published()).toMatchObject({
    name: 'Città Futura',
    contact_email: 'info@example.org',
    privacy_notice: null,
    privacy_notice_version: 0,
  });
});

test('only a changed privacy notice raises its version', async () => {
  const versionAfter = async (fields) =>
    (await ok(save(fields))).privacy_notice_version;

  expect(await versionAfter({ privacy_notice: 'We keep little.' })).toBe(1);
  expect(
    await versionAfter({
      privacy_notice: 'We keep little.\r\n',
      name: 'Renamed',
    }),
  ).toBe(1);
  expect(await versionAfter({ privacy_notice: 'We keep less.' })).toBe(2);
});

test('a published notice can’t be removed', async () => {
  await ok(save({ privacy_notice: 'We keep little.' }));
  expect((await save({ privacy_notice: null })).body.fields).toHaveProperty(
    'privacy_notice',
  );
});

test('the second of two admins is told, but a repeat of the first save is not', async () => {
  const { version } = await ok(admin.get('/admin/movement'));
  await ok(save({ name: 'First', version }));
  await ok(save({ name: 'First', version }));

  expect((await save({ name: 'Second', version })).body.code).toBe(
    'edited_meanwhile',
  );
  expect((await published()).name).toBe('First');
});

test.runIf(onPostgres)(
  'of simultaneous saves from one version, one stands',
  async () => {
    const { version } = await ok(save({ name: 'Before' }));
    const replies = await Promise.all(
      Array.from({ length: 8 }, (_, n) => save({ name: `Name ${n}`, version })),
    );
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  },
);
