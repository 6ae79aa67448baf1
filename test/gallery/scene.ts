import { DAY, MINUTE, after } from '@arengo/contract/time';
import { TEST_LOGINS, TEST_PASSWORD } from '@arengo/dev/logins';
import { ok } from '@arengo/test/client';
import { openDoors, scanOf } from '@arengo/test/door';
import { book, callOff, editEvent } from '@arengo/test/events';
import type { TestStack } from '@arengo/test/stack';

/** Someone with a long name and every role of the app, who holds a card and a ticket for an event with a long title. */
async function addLongNames(stack: TestStack) {
  const person = await stack.person({
    first_name: 'Maria Antonietta Immacolata',
    last_name: 'Mastrogiovanni Della Gherardesca',
    roles: ['staff', 'reviewer', 'moderator'],
  });
  const doors = await openDoors(stack, {
    title:
      'Assemblea interprovinciale straordinaria sulla riqualificazione delle infrastrutture ferroviarie e del trasporto pubblico di montagna',
    venue: 'Auditorium dell’Istituto comprensivo Rita Levi-Montalcini',
    city: 'San Valentino in Abruzzo Citeriore',
    region: 'Abruzzo',
    starts_at: new Date(stack.fromNow(60 * DAY)),
    ends_at: new Date(stack.fromNow(61 * DAY)),
  });
  await doors.card(person.user.id);
  return {
    person,
    event: doors.event,
    ticket: await book(person, doors.event),
  };
}

/** Adds to the demo content what only use leaves behind: notices, a held seat, a block and a conflict. */
export async function setScene(stack: TestStack) {
  const long = await addLongNames(stack);
  const people: Record<
    string,
    ReturnType<TestStack['withToken']> & { token: string }
  > = { longName: long.person };
  for (const login of Object.keys(TEST_LOGINS)) {
    const { token } = await ok(
      stack.visitor.post('/auth/login', {
        login,
        password: TEST_PASSWORD,
      }),
    );
    people[login] = { ...stack.withToken(token), token };
  }
  const { member, supporter, staff, reviewer, moderator } = people;
  const editor = await stack.person({ roles: ['editor'] });
  const list = async (path: string) => (await ok(member.get(path))).items;
  const find = async (path: string, field: string, start: string) =>
    (await list(path)).find((item) => item[field].startsWith(start));
  const event = async (title: string) => ({
    ...(await find('/events', 'title', title)),
    editor,
  });

  const assembly = await event('Neighbourhood');
  const rally = await event('Homes');
  const openDay = await event('Open day');
  const ticket = await find('/me/tickets', 'event_id', assembly.id);
  const movedTicket = await book(member, rally);
  const voidTicket = await book(member, openDay);
  await editEvent(rally, { starts_at: after(rally.starts_at, 30 * MINUTE) });
  await callOff(
    openDay,
    'The hall was flooded. We are looking for a new date.',
  );
  await ok(
    editor.post(`/admin/events/${assembly.id}/messages`, {
      body: 'The main door is being painted, so come in through the courtyard.',
    }),
  );
  await stack.advance(10 * MINUTE);

  const [twiceUsed] = await stack.query`
    select qr_token from tickets where event_id = ${assembly.id} and id <> ${ticket.id} limit 1`;
  const admission = () => scanOf(twiceUsed, { shown: 'admitted' });
  await ok(
    staff.post(`/events/${assembly.id}/checkins/batch`, {
      scans: [admission(), admission()],
    }),
  );
  const newcomer = await find('/threads', 'title', 'New here');
  await ok(supporter.put(`/me/blocks/${newcomer.author_id}`));
  await ok(moderator.put(`/moderation/suspensions/${newcomer.author_id}`));

  return {
    people,
    records: {
      assembly,
      rally,
      openDay,
      congress: await event('National congress'),
      workshop: await event('How to read'),
      longEvent: long.event,
      longTicket: long.ticket,
      ticket,
      movedTicket,
      voidTicket,
      heldTicket: await book(supporter, await event('Supporters’ dinner')),
      post: (await list('/news'))[0],
      thread: await find('/threads', 'title', 'Sharing a car'),
      application: await find('/me/candidacies', 'status', 'needs_info'),
      toReview: (await ok(reviewer.get('/review/candidacies'))).items[0],
      request: await find('/support/tickets', 'status', 'answered'),
    },
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
