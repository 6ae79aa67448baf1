import { HOUR } from '@arengo/contract/time';
import { registered, registrationForm } from '@arengo/test/accounts';
import { submitApplication } from '@arengo/test/candidacies';
import {
  pictureForm,
  plainPicture,
  reply,
  report,
} from '@arengo/test/community';
import { scanOf } from '@arengo/test/door';
import { book, holderOf, publishEvent } from '@arengo/test/events';
import { join, openCheckout, pay } from '@arengo/test/payments';
import { phoneOf } from '@arengo/test/phone';
import { ok } from '@arengo/test/vitest';

/** Someone with every role, who has used every feature. All that they write has their last name in it. */
export async function busyPerson(stack, { first_name, last_name, ...details }) {
  const person = await registered(stack, { first_name, last_name });
  const { id, email } = person.user;
  await stack.query`update users set roles = '{supporter,staff,reviewer,moderator,admin}' where id = ${id}`;
  await stack.query`update sessions set opens_office = true where user_id = ${id}`;
  const { nonce } = await ok(stack.visitor.post('/auth/apple/nonce'));
  const appleId = `apple-${last_name}`;
  const claims = { sub: appleId, nonce, email, email_verified: true };
  await ok(
    stack.visitor.post(
      '/auth/apple',
      await stack.standIns.apple.authorize(claims),
    ),
  );
  await ok(stack.visitor.post('/auth/otp/request', { email }));
  await ok(stack.visitor.post('/auth/register', registrationForm({ email })));
  await phoneOf(stack, person);
  await ok(person.patch('/me', { followed_regions: ['Piemonte'] }));
  const card = await join(stack, person, details);

  const event = await publishEvent(stack, {
    price_cents: 1000,
    starts_at: stack.fromNow(HOUR),
    announce: true,
  });
  const ticket = await book(person, event);
  await pay(stack, person, 'ticket', ticket.id);
  const unpaid = await book(
    person,
    await publishEvent(stack, { price_cents: 500 }),
  );
  await openCheckout(person, 'ticket', unpaid.id);
  const full = await publishEvent(stack, { capacity: 1 });
  await holderOf(stack, full);
  await ok(person.put(`/events/${full.id}/seat-request`));

  const picture = await plainPicture(40, 30).jpeg().toBuffer();
  const thread = await ok(
    person.post(
      '/threads/with-picture',
      pictureForm(picture, {
        title: `Title by ${last_name}`,
        body: `Thread by ${last_name}`,
      }),
    ),
  );
  const candidacy = await submitApplication(person, {
    bio: `Life of ${last_name}`,
  });
  const request = await ok(
    person.post('/support/tickets', {
      topic: 'other',
      body: `Question by ${last_name}`,
    }),
  );
  return { ...person, appleId, card, ticket, full, thread, candidacy, request };
}

/** Does to the other all that one person can do to another. */
export async function dealWith(person, other) {
  const { id } = other.user;
  for (const [eventId, code] of [
    [other.ticket.event_id, other.ticket],
    [other.ticket.event_id, other.ticket],
    [other.full.id, other.card],
  ])
    await ok(person.post(`/events/${eventId}/checkins`, scanOf(code)));
  await reply(person, other.thread, `Reply by ${person.last_name}`);
  await ok(report(person, other.thread, `Reason by ${person.last_name}`));
  await ok(
    person.post(`/candidacies/${other.candidacy.id}/review`, {
      status: 'needs_info',
      note: 'Add the back.',
    }),
  );
  await ok(
    person.post(`/admin/support/${other.request.id}/messages`, {
      body: 'It is mended.',
    }),
  );
  await ok(person.patch(`/admin/people/${id}`, { city: 'Asti' }));
}

export async function shutOut(person, other) {
  await ok(person.put(`/me/blocks/${other.user.id}`));
  await ok(person.put(`/moderation/suspensions/${other.user.id}`));
}
