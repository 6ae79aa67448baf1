import { DAY, MINUTE } from '@arengo/contract/time';
import { ok } from '@arengo/test/vitest';
import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { senderForSuite } from './kinds';

const { stack, atTime, personWithPhone, tell, announce } = senderForSuite();

async function unreadOf(person) {
  await stack.catchUp();
  return (await ok(person.get('/me/notifications/status'))).unread;
}

test('pages through both sorts, newest first, with no gap or repeat', async () => {
  const person = await personWithPhone();
  for (const hour of ['13:00', '14:00', '15:00']) {
    const due = { sendAt: atTime(hour) };
    for (let twin = 0; twin < 3; twin += 1)
      await tell([person], { body: hour }, due);
    await announce({ body: hour }, due);
    await stack.moveClock(due.sendAt);
  }
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(
      person.get(`/me/notifications?limit=2&cursor=${cursor}`),
    );
    seen.push(...page.items);
    cursor = page.next_cursor;
  }
  expect(seen.map(({ body }) => body)).toEqual(
    ['15:00', '14:00', '13:00'].flatMap((hour) => Array(4).fill(hour)),
  );
  expect(new Set(seen.map(({ id }) => id)).size).toBe(12);
});

describe('read marks', () => {
  test('belong to one person and one notice, and keep their first time', async () => {
    const [person, other] = [await personWithPhone(), await personWithPhone()];
    await tell('everyone');
    await announce();
    const [first, second] = await person.phone.inbox();
    const mark = ({ id }) => ok(person.post(`/me/notifications/${id}/read`));
    expect((await mark(first)).unread).toBe(1);
    expect((await mark(second)).unread).toBe(0);
    const marked = await person.phone.inbox();
    expect(marked).toMatchObject([
      { read_at: expect.any(String) },
      { read_at: expect.any(String) },
    ]);

    await stack.advance(MINUTE);
    await Promise.all([first, second].map(mark));
    expect(await person.phone.inbox()).toEqual(marked);
    expect(await unreadOf(other)).toBe(2);
  });

  test('on someone else’s notice answer 404', async () => {
    const person = await personWithPhone();
    const other = await personWithPhone({ followed_regions: [] });
    await tell([person]);
    await announce({ audience: { regions: ['Lazio'] } });
    for (const { id } of [
      ...(await person.phone.inbox()),
      { id: randomUUID() },
    ])
      expect((await other.post(`/me/notifications/${id}/read`)).status).toBe(
        404,
      );
    await ok(other.post('/me/notifications/read'));
    expect(await unreadOf(person)).toBe(2);
  });

  test('on all spare what came after the newest one seen', async () => {
    const person = await personWithPhone();
    const sendBoth = () => Promise.all([tell([person]), announce()]);
    await announce();
    await stack.advance(MINUTE);
    await sendBoth();
    const [newest] = await person.phone.inbox();
    await stack.advance(MINUTE);
    await sendBoth();
    expect(await unreadOf(person)).toBe(5);
    expect(
      (
        await ok(
          person.post('/me/notifications/read', { until: newest.created_at }),
        )
      ).unread,
    ).toBe(2);
    expect(
      (await person.phone.inbox()).map(({ read_at }) => read_at !== null),
    ).toEqual([false, false, true, true, true]);
    expect((await ok(person.post('/me/notifications/read'))).unread).toBe(0);
  });

  test('on all cover older broadcasts when the newest was read already', async () => {
    const [person, other] = [await personWithPhone(), await personWithPhone()];
    await announce();
    await stack.advance(MINUTE);
    await announce();
    const [newest] = await person.phone.inbox();
    await ok(person.post(`/me/notifications/${newest.id}/read`));
    expect((await person.phone.inbox())[1].read_at).toBeNull();
    expect((await ok(person.post('/me/notifications/read'))).unread).toBe(0);
    expect(await unreadOf(other)).toBe(2);
  });
});

describe('an open app', () => {
  test('gets its own notices and broadcasts as the inbox has them, also at night', async () => {
    const [person, other] = [
      await personWithPhone(),
      await personWithPhone({ followed_regions: [] }),
    ];
    await stack.moveClock(atTime('23:00'));
    const [socket, otherSocket] = await Promise.all(
      [person, other].map((who) => who.listen('/ws/notifications')),
    );
    await tell([person]);
    await stack.advance(MINUTE);
    await announce({ audience: { regions: ['Lazio'] } });
    const inbox = await person.phone.inbox();
    await expect
      .poll(() => socket.messages)
      .toEqual(
        inbox.reverse().map((notice) => ({ type: 'notice.created', notice })),
      );
    expect(inbox).toHaveLength(2);

    await tell([other], { body: 'Last' });
    await expect
      .poll(() => otherSocket.messages)
      .toMatchObject([{ notice: { body: 'Last' } }]);
    socket.close();
    otherSocket.close();
  });

  test('shares one query with all the others', async () => {
    const sockets = await Promise.all(
      Array.from({ length: 30 }, async () =>
        (await stack.person()).listen('/ws/notifications'),
      ),
    );
    const select = vi.spyOn(stack.context.db, 'select');
    await announce();
    await tell('everyone');
    await expect
      .poll(() => sockets.map(({ messages }) => messages.length))
      .toEqual(Array(30).fill(2));
    expect(
      select.mock.calls.filter(([fields]) => fields?.read_at),
    ).toHaveLength(2);
    select.mockRestore();
    for (const socket of sockets) socket.close();
  });
});

test('after 90 days only what is still to be sent remains', async () => {
  const person = await personWithPhone({ followed_regions: ['Lazio'] });
  await tell([person]);
  await announce();
  await tell([person], {}, { sendAt: new Date(stack.fromNow(200 * DAY)) });
  await stack.catchUp();
  await ok(person.post('/me/notifications/read'));
  await stack.advance(89 * DAY);
  expect(await person.phone.inbox()).toHaveLength(2);

  await stack.advance(2 * DAY);
  expect(await stack.query`select state from notices`).toEqual([
    { state: 'waiting' },
  ]);
  expect(
    await stack.query`select from broadcasts union all select from broadcast_ranges
      union all select from broadcast_reads union all select from past_preferences`,
  ).toEqual([]);
});
