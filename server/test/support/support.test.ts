import { DAY } from '@arengo/contract/time';
import { askForHelp } from '@arengo/test/content';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { beforeAll, describe, expect, test } from 'vitest';

const stack = stackForSuite();
let admin;
beforeAll(async () => {
  admin = await stack.person({ roles: ['admin'] });
});

async function newTicket(fields = {}) {
  const person = await stack.person(fields);
  const { id } = await askForHelp(person);
  return {
    id,
    person,
    own: `/support/tickets/${id}`,
    desk: `/admin/support/${id}`,
  };
}

const waiting = async () =>
  (await ok(admin.get('/admin/overview/waiting'))).support_tickets;
const ONCE = { 'idempotency-key': 'once' };

test('a request passes between the person and the team until it is closed', async () => {
  const { person, own, desk } = await newTicket();
  expect(await waiting()).toBe(1);

  await ok(admin.post(`${desk}/messages`, { body: 'Under Card.' }));
  expect(await waiting()).toBe(0);
  expect((await ok(person.get('/support/tickets'))).items).toMatchObject([
    { topic: 'membership', status: 'answered', excerpt: 'Under Card.' },
  ]);

  await ok(person.post(`${own}/messages`, { body: ' Found it.\r\nThanks ' }));
  expect((await ok(admin.get('/admin/support'))).items).toMatchObject([
    { excerpt: 'Found it. Thanks', person: { email: person.user.email } },
  ]);

  expect(await ok(person.post(`${own}/close`))).toMatchObject({
    status: 'closed',
    messages: [
      { author_role: 'user', body: 'Where is my card?' },
      { author_role: 'team', body: 'Under Card.' },
      { author_role: 'user', body: 'Found it.\nThanks' },
    ],
  });
  expect(await waiting()).toBe(0);
});

test('the desk lists the oldest first, and writing again loses no place', async () => {
  const [first, second] = [await newTicket(), await newTicket()];
  await ok(first.person.post(`${first.own}/messages`, { body: 'Any news?' }));
  const page = await ok(admin.get('/admin/support?limit=1'));
  const next = await ok(admin.get(`/admin/support?cursor=${page.next_cursor}`));
  expect([...page.items, ...next.items].map(({ id }) => id)).toEqual([
    first.id,
    second.id,
  ]);
});

test('a closed request takes no message from either side', async () => {
  const { person, own, desk } = await newTicket();
  await ok(admin.post(`${desk}/close`));
  for (const attempt of [
    await person.post(`${own}/messages`, { body: 'One more thing' }),
    await admin.post(`${desk}/messages`, { body: 'One more thing' }),
  ])
    expect(attempt.body.code).toBe('support_ticket_closed');
  expect((await ok(person.get(own))).messages).toHaveLength(1);
});

test('someone else can’t see, add to or close it', async () => {
  const { person, own } = await newTicket();
  const before = await ok(person.get(own));
  const other = await stack.person();
  for (const attempt of [
    await other.get(own),
    await other.post(`${own}/messages`, { body: 'Hello' }),
    await other.post(`${own}/close`),
  ])
    expect(attempt.status).toBe(404);
  expect((await ok(other.get('/support/tickets'))).items).toEqual([]);
  expect(await ok(person.get(own))).toEqual(before);
});

test('a reply is mailed once, in the person’s language, as text, whatever their topics', async () => {
  const { id, person, desk } = await newTicket({ language: 'it' });
  await ok(
    person.patch('/me', { notif_prefs: { news: false, events: false } }),
  );
  const reply = { body: 'Ecco:\n<b>Tessera</b>', messages_seen: 1 };
  await ok(admin.post(`${desk}/messages`, reply, ONCE));
  await ok(admin.post(`${desk}/messages`, reply, ONCE));

  const [mail, ...others] = await stack.mailTo(person.user.email);
  expect(others).toEqual([]);
  expect(mail.subject).toBe('Abbiamo risposto alla tua richiesta');
  expect(mail.text).toContain(reply.body);
  expect(mail.text).toContain(`${stack.url}/app/support/${id}`);
  expect(mail.html).toContain('Ecco:<br>&lt;b&gt;Tessera&lt;/b&gt;');
});

test('the desk can’t answer or close past a message that it has not seen', async () => {
  const { person, own, desk } = await newTicket();
  await ok(person.post(`${own}/messages`, { body: 'And my receipt?' }));
  for (const action of ['messages', 'close']) {
    const { body } = await admin.post(`${desk}/${action}`, {
      body: 'Under Card.',
      messages_seen: 1,
    });
    expect(body.code).toBe('support_message_unseen');
  }
  expect((await ok(person.get(own))).status).toBe('open');
  expect(await stack.mailTo(person.user.email)).toEqual([]);
});

test('each faulty field is named', async () => {
  const { body } = await admin.post('/support/tickets', {
    topic: 'gossip',
    body: ' \n ',
  });
  expect(Object.keys(body.fields).sort()).toEqual(['body', 'topic']);
});

describe('limits', () => {
  const QUESTION = { topic: 'other', body: 'Hello?' };
  const atOnce = (count, send) =>
    Promise.all(Array.from({ length: count }, send));
  const taken = (replies) => replies.filter(({ status }) => status === 200);

  test('five requests a day', async () => {
    const person = await stack.person();
    const ask = () => person.post('/support/tickets', QUESTION);
    expect(taken(await atOnce(8, ask))).toHaveLength(5);

    const { status, body, headers } = await ask();
    expect([status, body.code]).toEqual([429, 'too_many_support_tickets']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(80_000);
    await stack.advance(DAY);
    await ok(ask());
  });

  test('twenty messages a day', async () => {
    const { person, own } = await newTicket();
    await atOnce(24, () => person.post(`${own}/messages`, QUESTION));
    expect((await ok(person.get(own))).messages).toHaveLength(20);
  });

  test('a repeat after a lost reply adds nothing and costs nothing', async () => {
    const person = await stack.person();
    const repeat = (path) =>
      atOnce(22, () => person.post(path, QUESTION, ONCE));
    expect(taken(await repeat('/support/tickets'))).toHaveLength(22);
    const { items } = await ok(person.get('/support/tickets'));
    expect(items).toHaveLength(1);

    const own = `/support/tickets/${items[0].id}`;
    expect(taken(await repeat(`${own}/messages`))).toHaveLength(22);
    expect((await ok(person.get(own))).messages).toHaveLength(2);
  });
});
