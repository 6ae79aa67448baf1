import { readdir } from 'node:fs/promises';
import { HOUR } from '@arengo/contract/time';
import { attach, draftWithDocuments } from '@arengo/test/candidacies';
import { pictureForm, plainPicture, startThread } from '@arengo/test/community';
import { book, holderOf, publishEvent, seatsLeft } from '@arengo/test/events';
import { queueBehind } from '@arengo/test/locks';
import { openCheckout, settle } from '@arengo/test/payments';
import { ok, onPostgres, stackForSuite } from '@arengo/test/vitest';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { tally } from '../accounts/answers';
import { payerOn } from '../payments/payer';

describe.runIf(onPostgres)('deleting an account', () => {
  const stack = stackForSuite();
  const statuses = (replies) => replies.map(({ status }) => status);
  const atTheBank = ({ id }) => stack.standIns.payments.ledger.find(id).status;

  /** Runs the calls while the deletion has done all its work but has yet to commit. */
  async function atTheLastMoment(person, calls) {
    await stack.query`
      create or replace function pause() returns trigger language plpgsql set lock_timeout = 0
      as 'begin perform pg_advisory_xact_lock(1); return null; end'`;
    await stack.query`create or replace trigger pause after delete on users execute function pause()`;
    const replies = await queueBehind(
      stack,
      (tx) => tx.execute(sql`select pg_advisory_xact_lock(1)`),
      [() => ok(person.delete('/me')), ...calls],
    );
    await stack.query`drop trigger pause on users`;
    return replies.slice(1);
  }

  test('leaves one of two admins who both go at once', async () => {
    const admins = [
      await stack.person({ roles: ['admin'] }),
      await stack.person({ roles: ['admin'] }),
    ];
    const replies = await queueBehind(
      stack,
      (tx) => tx.execute(sql`select from users for key share`),
      admins.map((admin) => () => admin.delete('/me')),
    );
    expect(await tally(replies)).toEqual({ 200: 1, '409 last_admin': 1 });
  });

  test('frees the seat of a booking that was just ahead', async () => {
    const event = await publishEvent(stack, { capacity: 1 });
    const person = await stack.person();
    await queueBehind(
      stack,
      (tx) =>
        tx.execute(sql`
          with seat as (update events set seats_taken = 1 where id = ${event.id})
          insert into tickets (event_id, user_id, status, qr_token) values (${event.id}, ${person.user.id}, 'valid', 'ahead')`),
      [() => ok(person.delete('/me'))],
    );
    expect(await seatsLeft(event)).toBe(1);
  });

  test('refuses a booking and a checkout that were just behind', async () => {
    const event = await publishEvent(stack, { capacity: 1 });
    const payer = await payerOn(stack);
    const replies = await atTheLastMoment(payer, [
      () => payer.post(`/events/${event.id}/tickets`),
      () => payer.start(),
    ]);
    expect(statuses(replies)).toEqual([404, 404]);
    expect(await seatsLeft(event)).toBe(1);
  });

  test('refuses a post, a picture and an attachment that were just behind, and keeps no file', async () => {
    const person = await stack.person();
    const draft = await draftWithDocuments(person);
    const thread = await startThread(await stack.person());
    const picture = await plainPicture(40, 30).jpeg().toBuffer();
    const replies = await atTheLastMoment(person, [
      () => person.post(`/threads/${thread.id}/replies`, { body: 'Late' }),
      () => person.post('/threads/with-picture', pictureForm(picture)),
      () => attach(person, draft, 'cv'),
    ]);
    for (const { status } of replies) expect(status).toBeOneOf([401, 404]);
    await stack.advance(HOUR);
    expect(await stack.query`select id from posts`).toEqual([
      { id: thread.id },
    ]);
    expect(await readdir(stack.context.settings.FILES_DIR)).toEqual([]);
  });

  test('refunds a fee and a ticket whose money lands meanwhile', async () => {
    const payer = await payerOn(stack);
    const ticket = await book(
      payer,
      await publishEvent(stack, { price_cents: 500 }),
    );
    const open = [
      await ok(payer.start()),
      await openCheckout(payer, 'ticket', ticket.id),
    ];
    await atTheLastMoment(
      payer,
      open.map((payment) => () => settle(stack, payment)),
    );
    await stack.catchUp();
    expect(open.map(atTheBank)).toEqual(['refunded', 'refunded']);
  });

  test('does not fail someone else’s cancellation, whose seat the person was waiting for', async () => {
    const event = await publishEvent(stack, { capacity: 1 });
    const holder = await holderOf(stack, event);
    const waiting = await stack.person();
    await ok(waiting.put(`/events/${event.id}/seat-request`));
    const replies = await atTheLastMoment(waiting, [
      () => holder.post(`/tickets/${holder.ticket.id}/cancel`),
    ]);
    expect(statuses(replies)).toEqual([200]);
  });

  test('gives way to whoever holds the event and then needs the person', async () => {
    const event = await publishEvent(stack, { capacity: 1 });
    const holder = await holderOf(stack, event);
    const replies = await queueBehind(
      stack,
      (tx) =>
        tx.execute(
          sql`select from events where id = ${event.id} for no key update`,
        ),
      [() => holder.delete('/me')],
      (tx) =>
        tx.execute(
          sql`select from users where id = ${holder.user.id} for key share`,
        ),
    );
    expect([statuses(replies), await seatsLeft(event)]).toEqual([[200], 1]);
  });
});
