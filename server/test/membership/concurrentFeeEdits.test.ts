import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite();

async function getFeeCents(admin, year) {
  const { items } = await ok(admin.get('/admin/fees'));
  return items.find((fee) => fee.year === year).fee_cents;
}

test('a fee update with a stale replaces_cents is rejected', async () => {
  const admin = await stack.person({ roles: ['admin'] });
  await ok(admin.put('/admin/fees/2031', { fee_cents: 3000 }));

  const { status, body } = await admin.put('/admin/fees/2031', {
    fee_cents: 2500,
    replaces_cents: 2000,
  });

  expect([status, body.code]).toEqual([409, 'edited_meanwhile']);
  expect(await getFeeCents(admin, 2031)).toBe(3000);
});

test('a retried fee update succeeds', async () => {
  const admin = await stack.person({ roles: ['admin'] });
  await ok(admin.put('/admin/fees/2032', { fee_cents: 2000 }));
  const update = { fee_cents: 2500, replaces_cents: 2000 };
  await ok(admin.put('/admin/fees/2032', update));

  const retry = await admin.put('/admin/fees/2032', update);

  expect(retry.status).toBe(200);
  expect(await getFeeCents(admin, 2032)).toBe(2500);
});
