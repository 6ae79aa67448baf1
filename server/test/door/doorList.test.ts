import { DOOR_LIST_LIMIT, doorHash } from '@arengo/contract/door';
import { ticketReference } from '@arengo/contract/tickets';
import { DAY } from '@arengo/contract/time';
import { openDoors } from '@arengo/test/door';
import { ok, onPostgres, stackForSuite } from '@arengo/test/vitest';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';

const stack = stackForSuite();
let doors, marco;
beforeEach(async () => {
  doors = await openDoors(stack);
  ({ marco } = doors);
});

test('the list recognises a ticket and its holder’s card, and holds neither token', async () => {
  const ticket = await doors.ticket();
  const card = await doors.card(ticket.user_id);
  await doors.card(ticket.user_id, {
    year: card.year + 1,
    status: 'pending_payment',
  });
  await (await openDoors(stack)).ticket();

  const list = await marco.list();
  expect(list.items).toEqual([
    {
      ticket_id: ticket.id,
      name: 'Giulia Ferraro',
      status: 'valid',
      hashes: [ticket, card].map(({ qr_token }) =>
        doorHash(doors.event.id, qr_token),
      ),
      checked_in_at: null,
      checked_in_by_name: null,
    },
  ]);
  expect(JSON.stringify(list)).not.toMatch(/[0-9A-F]{32}/i);
  for (const qr_token of [...list.items[0].hashes, ticket.id])
    expect((await marco.scan({ qr_token })).result).toBe('unknown_code');
});

test('a long list comes whole, in compressed pages', async () => {
  await doors.crowd(1200);
  const first = await marco.get(`${doors.path}/door-list`);
  const second = await marco.list({ cursor: first.body.next_cursor });
  expect(first.headers.get('content-encoding')).toBe('gzip');
  expect(second.next_cursor).toBeNull();
  expect(
    new Set(
      [...first.body.items, ...second.items].map(({ ticket_id }) => ticket_id),
    ).size,
  ).toBe(1200);
});

describe('changes', () => {
  let ticket, since;
  beforeEach(async () => {
    await doors.crowd(3);
    ticket = await doors.ticket();
    since = (await marco.list()).version;
  });
  const changes = async () => (await marco.list({ since })).items;

  test('are none while nothing happens', async () => {
    await stack.query`update users set city = 'Asti' where id = ${ticket.user_id}`;
    expect(await marco.list({ since })).toMatchObject({
      items: [],
      removed: [],
      changes_only: true,
    });
  });

  test('hold a new booking', async () => {
    const { id } = await doors.ticket();
    expect(await changes()).toMatchObject([{ ticket_id: id }]);
  });

  test('hold another door’s check-in', async () => {
    const { checked_in_at } = await doors.sara.scan(ticket);
    expect(await changes()).toMatchObject([
      { status: 'checked_in', checked_in_at, checked_in_by_name: 'Sara M.' },
    ]);
  });

  test('hold a corrected name', async () => {
    await stack.query`update users set last_name = 'Ferrari' where id = ${ticket.user_id}`;
    expect(await changes()).toMatchObject([{ name: 'Giulia Ferrari' }]);
  });

  test('hold a new card, and a renewal once it is paid', async () => {
    const { year } = await doors.card(ticket.user_id);
    const renewal = await doors.card(ticket.user_id, {
      year: year + 1,
      status: 'pending_payment',
    });
    expect((await changes())[0].hashes).toHaveLength(2);

    since = (await marco.list()).version;
    await stack.query`update memberships set status = 'active' where id = ${renewal.id}`;
    expect((await changes())[0].hashes).toContain(
      doorHash(doors.event.id, renewal.qr_token),
    );
  });

  test('name a ticket that went with its account', async () => {
    await marco.scan(ticket);
    await stack.query`delete from users where id = ${ticket.user_id}`;
    expect(await marco.list({ since })).toMatchObject({
      items: [],
      removed: [ticket.id],
    });
  });

  test.runIf(onPostgres)(
    'hold a cancellation that began first and committed last',
    async () => {
      await stack.context.db.transaction(async (tx) => {
        await tx.execute(
          sql`update tickets set status = 'cancelled' where id = ${ticket.id}`,
        );
        const overtaking = await doors.ticket();
        const between = await marco.list({ since });
        expect(between.items).toMatchObject([{ ticket_id: overtaking.id }]);
        since = between.version;
      });
      expect(await changes()).toMatchObject([
        { ticket_id: ticket.id, status: 'cancelled' },
      ]);
    },
  );

  test('become the whole list for a version that this database never gave', async () => {
    const list = await marco.list({ since: '999999999999' });
    expect([list.changes_only, list.items.length]).toEqual([false, 4]);
  });
});

test.runIf(onPostgres)(
  'one ticket past the limit, there is no list but scans still work',
  async () => {
    await doors.crowd(DOOR_LIST_LIMIT);
    expect((await marco.list()).version).not.toBeNull();
    const ticket = await doors.ticket();
    expect(await marco.list()).toMatchObject({
      version: null,
      items: [],
      counts: { booked: DOOR_LIST_LIMIT + 1 },
    });
    expect((await marco.scan(ticket)).result).toBe('admitted');
  },
);

test('after the event its names are closed, and a late scan is still taken', async () => {
  const past = await openDoors(stack, {
    starts_at: new Date(stack.fromNow(-2 * DAY)),
    ends_at: new Date(stack.fromNow(-DAY)),
  });
  expect((await marco.get(`${past.path}/door-list`)).body.code).toBe(
    'door_closed',
  );
  expect(
    (await marco.post(`${past.path}/door-list/search`, { text: 'a' })).body
      .code,
  ).toBe('door_closed');
  expect((await past.marco.scan(await past.ticket())).result).toBe('admitted');
});

test('search finds a name however it is typed, and namesakes by reference', async () => {
  const niccolo = await doors.ticket({
    first_name: 'Niccolò',
    last_name: 'D’Alò',
  });
  await doors.ticket({
    id: randomUUID().replace(/.{6}$/, 'fadabe'),
    first_name: 'Łucja',
    last_name: 'De Santis',
  });
  const names = async (text) =>
    (
      await ok(marco.post(`${doors.path}/door-list/search`, { text }))
    ).matches.map(({ name }) => name);

  for (const text of [
    "d'alo",
    'DALO',
    'niccolo dalo',
    'D’Alò  Nic',
    ticketReference(niccolo.id),
  ])
    expect(await names(text)).toEqual(['Niccolò D’Alò']);
  for (const text of ['desantis lucja', '#FADABE'])
    expect(await names(text)).toEqual(['Łucja De Santis']);
  for (const text of ['%', "'", 'rossi', 'ada'])
    expect(await names(text)).toEqual([]);
});
