import { MINUTE } from '@arengo/contract/time';
import { offerFreeSeats } from '@arengo/server/eventNotices/kinds/seatAvailable';
import { book, callOff, editEvent } from '@arengo/test/events';
import { join, pay } from '@arengo/test/payments';
import { ok } from '@arengo/test/vitest';
import { describe, expect, test } from 'vitest';
import { TOPIC_OFF, bodies, march, marchStack } from './march';

const { stack, publish, holder, listener } = marchStack();

test.each([
  [{ region: 'Piemonte' }, ['everywhere', 'piemonte', 'member']],
  [{ region: 'Sicilia' }, ['everywhere', 'member']],
  [
    { region: 'Sicilia', type: 'congress' },
    ['everywhere', 'piemonte', 'member'],
  ],
  [{ members_only: true }, ['member']],
  [{ announce: false }, []],
  [{ starts_at: march(3, '09:00') }, []],
])('a new event with %j is announced to %j', async (fields, expected) => {
  const people = {
    everywhere: await listener(),
    piemonte: await listener({ followed_regions: ['Piemonte', 'Liguria'] }),
    nowhere: await listener({ followed_regions: [] }),
    member: await listener(),
  };
  await join(stack, people.member);
  const event = await publish({ announce: true, ...fields });

  for (const road of ['pushes', 'inbox']) {
    const told = [];
    for (const [name, person] of Object.entries(people)) {
      const notices = await person[road]('event_new');
      told.push(
        ...notices
          .filter(({ data }) => data.event_id === event.id)
          .map(() => name),
      );
    }
    expect(told).toEqual(expected);
  }
});

test('a cancellation goes at once, with the reason and each holder’s own refund', async () => {
  const event = await publish({ price_cents: 2500 });
  const [paid, unpaid, gone] = [
    await holder(event),
    await holder(event),
    await holder(event),
  ];
  await pay(stack, paid, 'ticket', paid.ticket.id);
  await gone.cancel();
  await editEvent(event, { price_cents: 4000 });
  await callOff(event, 'The hall is flooded.');
  await callOff(event);

  const off = 'Town meeting (Thu 13 March) will not take place.';
  expect(bodies(await paid.pushes('event_cancelled'))).toEqual([
    `${off} Your €25.00 is being refunded. The hall is flooded.`,
  ]);
  expect(bodies(await unpaid.pushes('event_cancelled'))).toEqual([
    `${off} The hall is flooded.`,
  ]);
  expect(await gone.pushes('event_cancelled')).toEqual([]);
});

test('a message reaches holders only, once however often its request is repeated', async () => {
  const event = await publish();
  const [ada, gone] = [await holder(event), await holder(event)];
  await gone.cancel();
  for (const [key, body] of [
    ['a', 'North gate'],
    ['a', 'North gate'],
    ['b', 'Bring a coat'],
  ]) {
    await ok(
      event.editor.post(
        `/admin/events/${event.id}/messages`,
        { body },
        { 'idempotency-key': key },
      ),
    );
    await stack.catchUp();
  }
  expect(bodies(await ada.pushes('event_message'))).toEqual([
    'Town meeting: North gate',
    'Town meeting: Bring a coat',
  ]);
  expect(await gone.pushes('event_message')).toEqual([]);
});

describe('asking to be told of a free seat', () => {
  async function waitingFor(fields = {}) {
    const event = await publish({ capacity: 1, ...fields });
    const first = await holder(event);
    const ada = await listener();
    const path = `/events/${event.id}/seat-request`;
    await ok(ada.put(path));
    await ok(ada.put(path));
    const standing = async () => ({
      told: (await ada.inbox('seat_available')).length,
      ...(await ok(ada.get(path))),
    });
    return { event, first, ada, path, standing };
  }

  test.each([
    ['a cancellation', ({ first }) => first.cancel()],
    ['a hold that runs out', () => stack.advance(15 * MINUTE)],
    ['a larger hall', ({ event }) => editEvent(event, { capacity: 2 })],
  ])('is answered after %s', async (_case, freeSeat) => {
    const scene = await waitingFor({ price_cents: 500 });
    expect(await scene.standing()).toEqual({ told: 0, asked: true });
    await freeSeat(scene);
    expect(await scene.standing()).toEqual({ told: 1, asked: false });
  });

  test('is answered once, unless it is asked again', async () => {
    const { event, first, ada, path, standing } = await waitingFor();
    await first.cancel();
    await stack.catchUp();
    await (await holder(event)).cancel();
    expect((await standing()).told).toBe(1);

    const third = await holder(event);
    await ok(ada.put(path));
    await third.cancel();
    expect((await standing()).told).toBe(2);
  });

  test('stands if the seat has gone before anyone could be told', async () => {
    const { event, first, standing } = await waitingFor();
    await offerFreeSeats(stack.context, [event.id]);
    expect(await standing()).toEqual({ told: 0, asked: true });
    await first.cancel();
    expect((await standing()).told).toBe(1);
  });

  test('can be withdrawn', async () => {
    const { first, ada, path, standing } = await waitingFor();
    await ok(ada.delete(path));
    await first.cancel();
    expect(await standing()).toEqual({ told: 0, asked: false });
  });

  test('ends with a booking, and is forgotten after the event', async () => {
    const { event, first, ada, standing } = await waitingFor();
    const unlucky = await waitingFor();
    await ada.prefer(TOPIC_OFF);
    await first.cancel();
    await book(ada, event);
    expect((await standing()).asked).toBe(false);
    await stack.moveClock(event.ends_at);
    expect((await unlucky.standing()).asked).toBe(false);
  });

  test('is refused to someone who has a seat, could book one, or could not book anyway', async () => {
    const { event, first, path } = await waitingFor();
    const code = async (person) => (await person.put(path)).body.code;
    expect(await code(first)).toBe('already_booked');
    await editEvent(event, { members_only: true });
    expect(await code(await listener())).toBe('members_only');
    await editEvent(event, { members_only: false, capacity: 2 });
    expect(await code(await listener())).toBe('event_not_full');
  });
});
