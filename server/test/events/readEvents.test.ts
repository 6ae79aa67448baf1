import { HOUR } from '@arengo/contract/time';
import { publishEvent } from '@arengo/test/events';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite({ demoContent: true });

const listed = async (path: string, client = stack.visitor) =>
  (await ok(client.get(path))).items;
const cities = (events) => events.map(({ city }) => city);

test('a visitor pages through the coming events, soonest first', async () => {
  const first = await ok(stack.visitor.get('/events?limit=3'));
  const rest = await listed(`/events?cursor=${first.next_cursor}`);
  expect(cities([...first.items, ...rest]).join(' ')).toBe(
    'Torino Milano Genova Bologna Asti Napoli Lecce Bruxelles',
  );
});

test.each([
  ['type=initiative', ['Genova', 'Asti']],
  ['region=Piemonte', ['Torino', 'Asti']],
  ['region=+emilia+romagna', ['Bologna']],
  ['type=initiative&region=Piemonte', ['Asti']],
])('%s narrows the list', async (filter, expected) => {
  expect(cities(await listed(`/events?${filter}`))).toEqual(expected);
});

test('the demo content has a full and a nearly full event, and sends one e-mail', async () => {
  const [, , workshop, congress] = await listed('/events');
  expect([workshop.seats_left, congress.seats_left]).toEqual([0, 8]);
  await stack.catchUp();
  expect(stack.standIns.mail.received.map(({ to }) => to)).toEqual([
    'member@arengo.test',
  ]);
});

test('an event stays listed until it ends, and then is among the editor’s past ones', async () => {
  const { id, editor, starts_at, ends_at } = await publishEvent(stack, {
    title: '100% turnout',
    city: 'Forlì',
    starts_at: stack.fromNow(HOUR),
  });
  await stack.moveClock(starts_at);
  expect((await listed('/events'))[0].id).toBe(id);
  expect(await listed('/admin/events?q=forli+%25+TURN', editor)).toMatchObject([
    { id },
  ]);

  await stack.moveClock(ends_at);
  expect((await listed('/events'))[0].id).not.toBe(id);
  expect((await listed('/admin/events?when=past', editor))[0].id).toBe(id);
  expect((await stack.visitor.get(`/events/${id}`)).status).toBe(200);
});

test.each([
  ['Valle d’Aosta', "Valle d'Aosta"],
  ['Friuli Venezia Giulia', 'Friuli-Venezia Giulia'],
])('an event in %s is filed under the listed name', async (typed, region) => {
  expect(await publishEvent(stack, { region: typed })).toMatchObject({
    region,
  });
});
