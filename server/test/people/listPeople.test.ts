import { MEMBER_DETAILS, join } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { beforeAll, expect, test } from 'vitest';

const stack = stackForSuite({ now: '2027-03-10T10:00:00Z' });
const people = {};
let admin, card;

const list = (query) =>
  ok(admin.get(`/admin/people?${new URLSearchParams(query)}`));
const names = ({ items }) =>
  items.map((one) => `${one.first_name} ${one.last_name}`);

beforeAll(async () => {
  admin = await stack.person({
    roles: ['admin'],
    first_name: 'Anna',
    last_name: 'Zeta',
  });
  for (const name of [
    'Niccolò/D’Alò',
    'Maria Grazia/Rossi',
    'Mario/Rossi',
    'Mario/Marino',
    'Ugo/Marchi',
    'Łucja/De Luca',
  ]) {
    const [first_name, last_name] = name.split('/');
    people[name] = await stack.person({ first_name, last_name });
  }
  card = await join(stack, people['Niccolò/D’Alò']);
  await stack.query`update users set email = 'ugo_m@example.org' where last_name = 'Marchi'`;
});

test.each([
  ["d'alo", ['Niccolò D’Alò']],
  ['DALO', ['Niccolò D’Alò']],
  ['niccolo dalo', ['Niccolò D’Alò']],
  ['  D’Alò   Nicc ', ['Niccolò D’Alò']],
  ['rossi', ['Maria Grazia Rossi', 'Mario Rossi']],
  ['mario rossi', ['Mario Rossi']],
  ['Rossi, Mario', ['Mario Rossi']],
  ['mario ros', ['Mario Rossi']],
  ['maria rossi', ['Maria Grazia Rossi']],
  ['maria grazia', ['Maria Grazia Rossi']],
  ['lucja de luca', ['Łucja De Luca']],
  ['UGO_M@example.org', ['Ugo Marchi']],
  ['ugo_m', ['Ugo Marchi']],
  ['zzz tst 57c54 h501y', ['Niccolò D’Alò']],
  ['%', []],
  ["'", []],
])('searching %j finds %j', async (q, found) => {
  expect(names(await list({ q }))).toEqual(found);
});

test('a card is found as printed, and without its zeros', async () => {
  const { card_number } = card;
  for (const q of [
    card_number,
    `No. ${card_number.slice(0, 4)} ${card_number.slice(4)}`,
    Number(card_number),
  ]) {
    expect((await list({ q })).items).toMatchObject([
      { last_name: 'D’Alò', card: { card_number, status: 'active' } },
    ]);
  }
});

test.each([
  ['mar', 4],
  ['', 7],
])('paging through %j gives each of %i people once', async (q, total) => {
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await list({ q, limit: 1, cursor });
    seen.push(...names(page));
    cursor = page.next_cursor;
  }
  expect(seen).toHaveLength(total);
  expect(seen).toEqual(names(await list({ q })));
});

test('those with a role are listed apart', async () => {
  expect(names(await list({ show: 'team' }))).toEqual(['Anna Zeta']);
});

test('no reply holds a card’s QR token', async () => {
  for (const path of [
    '/admin/people',
    `/admin/people/${card.user_id}`,
    '/admin/memberships',
  ]) {
    const reply = JSON.stringify(await ok(admin.get(path)));
    expect(reply).toContain(card.card_number);
    expect(reply).not.toContain(card.qr_token);
  }
});

test('a tax code used twice is flagged on both people until one is corrected', async () => {
  const second = people['Ugo/Marchi'];
  const path = `/admin/people/${second.user.id}`;
  await join(stack, second, MEMBER_DETAILS);

  expect((await list({ show: 'shared_tax_code' })).items).toMatchObject([
    { last_name: 'D’Alò', shares_tax_code: true },
    { last_name: 'Marchi', shares_tax_code: true },
  ]);
  expect((await ok(admin.get(path))).same_tax_code).toEqual([
    { id: card.user_id, first_name: 'Niccolò', last_name: 'D’Alò' },
  ]);
  expect(await ok(admin.get('/admin/overview/waiting'))).toMatchObject({
    shared_tax_codes: 2,
  });

  await ok(admin.patch(path, { tax_code: 'ZZZTST57C54H50MQ' }));
  expect((await list({ show: 'shared_tax_code' })).items).toEqual([]);
  expect((await list({})).items.filter((one) => one.shares_tax_code)).toEqual(
    [],
  );
});
