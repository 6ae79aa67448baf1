import { SCANS_PER_BATCH } from '@arengo/contract/door';
import { MINUTE } from '@arengo/contract/time';
import { openDoors, scanOf } from '@arengo/test/door';
import { stackForSuite } from '@arengo/test/vitest';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { newQrToken } from '../../src/platform/tokens';

const stack = stackForSuite();
let doors, marco, sara;
beforeEach(async () => {
  doors = await openDoors(stack, { capacity: 180 });
  ({ marco, sara } = doors);
});

const green = (code, fields?) => scanOf(code, { shown: 'admitted', ...fields });
const amber = (code) => scanOf(code, { shown: 'unverified' });

describe('conflicts', () => {
  test('of two offline scans the first to arrive stands, and the conflict names both', async () => {
    const ticket = await doors.ticket();
    const earlier = green(ticket, { scanned_at: stack.fromNow(-20 * MINUTE) });
    const later = green(ticket, { scanned_at: stack.fromNow(-10 * MINUTE) });
    await sara.sync(later);
    await marco.sync(earlier);

    expect((await doors.stored(ticket)).checked_in_by).toBe(sara.user.id);
    expect(await sara.conflicts()).toMatchObject([
      {
        result: 'already_checked_in',
        holder_name: 'Giulia Ferraro',
        checked_in_at: later.scanned_at,
        checked_in_by_name: 'Sara M.',
        scanned_at: earlier.scanned_at,
        scanned_by_name: 'Marco R.',
      },
    ]);
  });

  test('a ticket cancelled after the list was saved, then admitted offline, is one', async () => {
    const ticket = await doors.ticket({ status: 'cancelled' });
    await marco.sync(green(ticket));
    expect(await marco.conflicts()).toMatchObject([
      { result: 'cancelled', holder_name: 'Giulia Ferraro' },
    ]);
    expect((await doors.stored(ticket)).status).toBe('cancelled');
  });

  test('an amber scan checks in a good ticket, and is a conflict otherwise', async () => {
    const answers = await marco.sync(
      amber(await doors.ticket()),
      amber({ qr_token: newQrToken('ticket') }),
    );
    expect(answers.map(({ result }) => result)).toEqual([
      'admitted',
      'unknown_code',
    ]);
    expect(await marco.conflicts()).toMatchObject([
      { result: 'unknown_code', holder_name: null },
    ]);
  });

  test('a refusal that came too late to be shown becomes one at sync', async () => {
    const ticket = await doors.ticket();
    await sara.scan(ticket);
    const slow = scanOf(ticket);
    await marco.send(slow);
    await marco.sync({ ...slow, shown: 'admitted' });
    expect(await marco.conflicts()).toMatchObject([{ id: slow.scan_id }]);
  });
});

describe('a batch', () => {
  test('cut off half way, then sent whole twice at once, counts nothing twice', async () => {
    const batch = (await doors.crowd(10)).map((ticket) => green(ticket));
    await marco.sync(...batch.slice(0, 4));
    const [once, again] = await Promise.all([
      marco.sync(...batch),
      marco.sync(...batch),
    ]);

    expect(once.map(({ result }) => result)).toEqual(
      Array(10).fill('admitted'),
    );
    expect(again).toEqual(once);
    expect((await marco.list()).counts).toEqual({
      checked_in: 10,
      booked: 10,
      capacity: 180,
      conflicts: 0,
    });
  });

  test('meets another with the same tickets in the opposite order', async () => {
    const crowd = await doors.crowd(20);
    await Promise.all([
      marco.sync(...crowd.map((ticket) => green(ticket))),
      sara.sync(...crowd.toReversed().map((ticket) => green(ticket))),
    ]);
    expect((await marco.list()).counts).toMatchObject({
      checked_in: 20,
      conflicts: 20,
    });
  });

  test('past the limit is refused', async () => {
    const scans = Array.from({ length: SCANS_PER_BATCH + 1 }, () =>
      amber({ qr_token: newQrToken('ticket') }),
    );
    const { status, body } = await marco.post(`${doors.path}/checkins/batch`, {
      scans,
    });
    expect([status, Object.keys(body.fields)]).toEqual([400, ['scans']]);
  });

  test('never checks in someone whom the phone turned away', async () => {
    const [unsent, answeredLate] = await doors.crowd(2);
    const slow = scanOf(answeredLate);
    await marco.send(slow);
    await marco.sync(scanOf(unsent, { shown: 'refused' }), {
      ...slow,
      shown: 'refused',
    });
    expect((await marco.list()).counts).toMatchObject({
      checked_in: 0,
      conflicts: 0,
    });
  });
});

describe('undo', () => {
  test('frees the ticket and stays on record', async () => {
    const ticket = await doors.ticket();
    const scan = scanOf(ticket);
    await marco.send(scan);
    await marco.sync({ scan_id: scan.scan_id, undone: true });

    expect(await doors.stored(ticket)).toMatchObject({
      status: 'valid',
      checked_in_at: null,
      checked_in_by: null,
    });
    expect(
      await stack.query`select scanned_by from scans where id = ${scan.scan_id} and undone_at is not null`,
    ).toEqual([{ scanned_by: marco.user.id }]);
  });

  test('sent again does not undo a later check-in', async () => {
    const ticket = await doors.ticket();
    const scan = scanOf(ticket);
    await marco.send(scan);
    await marco.sync({ scan_id: scan.scan_id, undone: true });
    expect((await sara.scan(ticket)).result).toBe('admitted');
    await marco.sync({ scan_id: scan.scan_id, undone: true });
    expect((await doors.stored(ticket)).checked_in_by).toBe(sara.user.id);
  });

  test('holds when it overtakes its own scan', async () => {
    const ticket = await doors.ticket();
    const scan = scanOf(ticket);
    await marco.sync({ ...scan, shown: 'admitted', undone: true });
    await marco.send(scan);
    expect((await doors.stored(ticket)).status).toBe('valid');
  });

  test('of a scan that lost clears its conflict and leaves the check-in', async () => {
    const ticket = await doors.ticket();
    await sara.scan(ticket);
    const second = green(ticket);
    await marco.sync(second);
    await marco.sync({ ...second, undone: true });
    expect((await marco.list()).counts).toMatchObject({
      checked_in: 1,
      conflicts: 0,
    });
  });

  test('is only for whoever made the scan', async () => {
    const ticket = await doors.ticket();
    const scan = scanOf(ticket);
    await marco.send(scan);
    await sara.sync({ scan_id: scan.scan_id, undone: true });
    expect((await doors.stored(ticket)).status).toBe('checked_in');
  });
});

describe('live counts', () => {
  test('follow the other doors and new bookings', async () => {
    const ticket = await doors.ticket();
    await doors.ticket({ status: 'cancelled' });
    const socket = await marco.listen(`/ws${doors.path}/door`);
    const latest = () => socket.messages.at(-1)?.counts;
    await expect
      .poll(latest)
      .toEqual({ checked_in: 0, booked: 1, capacity: 180, conflicts: 0 });

    await sara.sync(green(ticket), green(ticket));
    await doors.ticket();
    await expect
      .poll(latest)
      .toEqual({ checked_in: 1, booked: 2, capacity: 180, conflicts: 1 });
    socket.close();
  });

  test('are refused for an unknown event', async () => {
    expect(
      await (
        await marco.listen(`/ws/events/${randomUUID()}/door`)
      ).closed,
    ).toBe(4404);
  });
});
