import { MINUTE } from '@arengo/contract/time';
import { openDoors, scanOf } from '@arengo/test/door';
import { onPostgres, stackForSuite } from '@arengo/test/vitest';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { newQrToken } from '../../src/platform/tokens';

const stack = stackForSuite();
let doors, marco, sara;
beforeEach(async () => {
  doors = await openDoors(stack);
  ({ marco, sara } = doors);
});

describe('a ticket', () => {
  test('is admitted once, and the second door learns when and by whom', async () => {
    const ticket = await doors.ticket();
    const first = await marco.scan(ticket);
    expect(first).toMatchObject({
      result: 'admitted',
      holder_name: 'Giulia Ferraro',
      ticket_id: ticket.id,
    });
    expect(await doors.stored(ticket)).toMatchObject({
      status: 'checked_in',
      checked_in_by: marco.user.id,
    });
    expect(await sara.scan(ticket)).toMatchObject({
      result: 'already_checked_in',
      holder_name: 'Giulia Ferraro',
      checked_in_at: first.checked_in_at,
      checked_in_by_name: 'Marco R.',
    });
    expect(await sara.conflicts()).toEqual([]);
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['refunded', 'cancelled'],
    ['pending_payment', 'not_paid'],
  ])('that is %s is refused as %s', async (status, result) => {
    const ticket = await doors.ticket({ status });
    expect(await marco.scan(ticket)).toMatchObject({
      result,
      holder_name: 'Giulia Ferraro',
    });
    expect((await doors.stored(ticket)).status).toBe(status);
  });

  test('for another event is refused, stays valid, and its event is named', async () => {
    const ticket = await (
      await openDoors(stack, { title: 'Spring dinner' })
    ).ticket();
    expect(await marco.scan(ticket)).toMatchObject({
      result: 'wrong_event',
      other_event_title: 'Spring dinner',
    });
    expect(
      (await marco.send({ scan_id: randomUUID(), ticket_id: ticket.id }))
        .result,
    ).toBe('wrong_event');
    expect((await doors.stored(ticket)).status).toBe('valid');
  });

  test('for a cancelled event is refused', async () => {
    const cancelled = await openDoors(stack, { status: 'cancelled' });
    expect((await cancelled.marco.scan(await cancelled.ticket())).result).toBe(
      'event_cancelled',
    );
  });

  test('is found by its id, for a holder with a flat battery', async () => {
    const ticket = await doors.ticket();
    expect(
      (await marco.send({ scan_id: randomUUID(), ticket_id: ticket.id }))
        .result,
    ).toBe('admitted');
    expect((await sara.scan(ticket)).result).toBe('already_checked_in');
  });

  test('is read as a hand-held reader types it', async () => {
    const { qr_token } = await doors.ticket();
    expect(
      (await marco.scan({ qr_token: ` ${qr_token.toLowerCase()}\r\n` })).result,
    ).toBe('admitted');
  });
});

test.each([
  ['a token nobody holds', newQrToken('ticket')],
  ['a card nobody holds', newQrToken('card')],
  ['a web address', 'https://example.org/menu'],
  ['4 KB of text', 'x'.repeat(4096)],
  ['a NUL', 'ART\0'],
])('%s is an unknown code', async (_what, qr_token) => {
  expect(await marco.scan({ qr_token })).toMatchObject({
    result: 'unknown_code',
    holder_name: null,
  });
});

describe('a membership card', () => {
  test('checks in the live ticket of someone who cancelled and booked again', async () => {
    const { user_id } = await doors.ticket({ status: 'cancelled' });
    const ticket = await doors.ticket({ user_id });
    await doors.ticket({ user_id, status: 'refunded' });
    const card = await doors.card(user_id);
    expect(await marco.scan(card)).toMatchObject({
      result: 'admitted',
      ticket_id: ticket.id,
    });
    expect((await sara.scan(ticket)).result).toBe('already_checked_in');
    expect((await sara.scan(card)).result).toBe('already_checked_in');
  });

  test('says that its holder has no ticket here', async () => {
    const elsewhere = await (await openDoors(stack)).ticket();
    expect(await marco.scan(await doors.card(elsewhere.user_id))).toMatchObject(
      {
        result: 'no_ticket',
        holder_name: 'Giulia Ferraro',
      },
    );
  });

  test('that was never paid for is unknown', async () => {
    const { user_id } = await doors.ticket();
    const unpaid = await doors.card(user_id, { status: 'pending_payment' });
    expect((await marco.scan(unpaid)).result).toBe('unknown_code');
  });
});

describe('a scan id', () => {
  test('sent again gives the same answer, green or red', async () => {
    const ticket = await doors.ticket();
    for (const scan of [scanOf(ticket), scanOf(ticket)])
      expect(await marco.send(scan)).toEqual(await marco.send(scan));
  });

  test('that was refused admits nobody when the ticket is paid later', async () => {
    const ticket = await doors.ticket({ status: 'pending_payment' });
    const scan = scanOf(ticket);
    await marco.send(scan);
    await stack.query`update tickets set status = 'valid' where id = ${ticket.id}`;
    expect((await marco.send(scan)).result).toBe('not_paid');
    expect((await doors.stored(ticket)).status).toBe('valid');
  });

  test('used for another ticket is refused, not answered green', async () => {
    const scan = scanOf(await doors.ticket());
    await marco.send(scan);
    const other = await doors.ticket();
    expect(
      await marco.post(`${doors.path}/checkins`, {
        ...scan,
        qr_token: other.qr_token,
      }),
    ).toMatchObject({
      status: 409,
      body: { code: 'scan_id_reused' },
    });
    expect((await doors.stored(other)).status).toBe('valid');
  });
});

describe('the time of a scan', () => {
  test('is the phone’s when it is believable', async () => {
    const scanned_at = stack.fromNow(-40 * MINUTE);
    expect(
      (await marco.scan(await doors.ticket(), { scanned_at })).checked_in_at,
    ).toBe(scanned_at);
  });

  test.each(['1970-01-01T00:02:00Z', '2999-01-01T00:00:00Z'])(
    'is the server’s when the phone says %s',
    async (scanned_at) => {
      const before = stack.fromNow(0);
      const { checked_in_at } = await marco.scan(await doors.ticket(), {
        scanned_at,
      });
      expect(checked_in_at >= before && checked_in_at <= stack.fromNow(0)).toBe(
        true,
      );
    },
  );
});

test('a scan of nothing names the field, and an unknown event is not found', async () => {
  const empty = await marco.post(`${doors.path}/checkins`, {
    scan_id: randomUUID(),
  });
  expect([empty.status, Object.keys(empty.body.fields)]).toEqual([
    400,
    ['qr_token'],
  ]);
  expect(
    (
      await marco.post(
        `/events/${randomUUID()}/checkins`,
        scanOf(await doors.ticket()),
      )
    ).status,
  ).toBe(404);
});

describe.runIf(onPostgres)('doors at the same moment', () => {
  /** Holds the ticket until all the calls wait for it, so that they truly collide. */
  async function collide(ticket, calls) {
    let answers;
    await stack.context.db.transaction(async (tx) => {
      await tx.execute(
        sql`select from tickets where id = ${ticket.id} for update`,
      );
      answers = Promise.all(calls.map((call) => call()));
      await expect
        .poll(
          () =>
            stack.query`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        )
        .toHaveLength(calls.length);
    });
    return (await answers).map(({ result }) => result).sort();
  }

  test('admit one ticket once, by code and by card alike', async () => {
    const ticket = await doors.ticket();
    const card = await doors.card(ticket.user_id);
    expect(
      await collide(ticket, [
        () => marco.scan(ticket),
        () => sara.scan(ticket),
        () => sara.scan(card),
      ]),
    ).toEqual(['admitted', 'already_checked_in', 'already_checked_in']);
  });

  test('give two copies of one scan the same answer', async () => {
    const ticket = await doors.ticket();
    const scan = scanOf(ticket);
    expect(
      await collide(ticket, [() => marco.send(scan), () => marco.send(scan)]),
    ).toEqual(['admitted', 'admitted']);
  });

  test('do not wait for whoever holds the event', async () => {
    const ticket = await doors.ticket();
    await stack.context.db.transaction(async (tx) => {
      await tx.execute(
        sql`select from events where id = ${doors.event.id} for update`,
      );
      expect((await marco.scan(ticket)).result).toBe('admitted');
    });
  });
});
