import { MINUTE } from '@arengo/contract/time';
import { randomUUID } from 'node:crypto';
import { registrationForm } from '../support/accounts';
import { ok } from '../support/client';
import { editEvent, holderOf, publishEvent } from '../support/events';
import { pay } from '../support/payments';
import { phoneOf } from '../support/phone';

export const DUMPED_AT = '2027-01-07T10:00:00Z';

async function startAppleSignUp({ visitor, standIns }) {
  const { nonce } = await ok(visitor.post('/auth/apple/nonce'));
  return ok(
    visitor.post(
      '/auth/apple',
      await standIns.apple.authorize({ sub: randomUUID(), nonce }),
    ),
  );
}

/** Fills the tables that the demo content leaves empty. */
export async function useEveryFeature(stack) {
  const team = await stack.person({ roles: ['admin', 'staff', 'moderator'] });
  const event = await publishEvent(stack, {
    announce: true,
    capacity: 1,
    price_cents: 500,
  });
  await ok((await holderOf(stack, event)).delete('/me'));

  const holder = await holderOf(stack, event);
  const { id } = holder.user;
  await phoneOf(stack, holder);
  await pay(stack, holder, 'ticket', holder.ticket.id);
  await editEvent(event, { venue: 'Sala Blu' });
  await stack.advance(3 * MINUTE);

  await ok(team.post('/me/notifications/read'));
  await ok(team.patch('/me', { followed_regions: ['Liguria'] }));
  await ok(team.put(`/events/${event.id}/seat-request`));
  await ok(
    team.post(`/events/${event.id}/checkins`, {
      scan_id: randomUUID(),
      qr_token: holder.ticket.qr_token,
    }),
  );
  await ok(
    team.post('/threads', { title: 'Chairs', body: 'Who can bring some?' }),
  );
  await ok(team.put(`/me/blocks/${id}`));
  await ok(team.put(`/moderation/suspensions/${id}`));
  await ok(team.patch(`/admin/people/${id}/roles`, { staff: true }));

  await ok(stack.visitor.post('/auth/register', registrationForm()));
  await stack.visitor.post('/auth/login', {
    login: 'nobody',
    password: 'a wrong guess',
  });
  const signUp = await startAppleSignUp(stack);
  await ok(
    stack.visitor.post('/auth/apple/register', {
      ...registrationForm(),
      ...signUp,
    }),
  );
  await startAppleSignUp(stack);
  await stack.catchUp();
}
