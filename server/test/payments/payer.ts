import { MEMBER_DETAILS } from '@arengo/test/payments';
import { ok } from '@arengo/test/vitest';

/** A person whose membership waits to be paid. */
export async function payerOn(stack, fields = {}) {
  const person = await stack.person(fields);
  const membership = await ok(person.post('/me/memberships', MEMBER_DETAILS));
  const order = {
    purpose: 'membership',
    ref_id: membership.id,
    provider: 'card',
  };
  return {
    ...person,
    membership,
    order,
    start: (more = {}) => person.post('/payments', { ...order, ...more }),
    statusOf: async ({ id }) =>
      (await ok(person.get(`/payments/${id}`))).status,
    card: async () => (await ok(person.get('/me/card'))).card,
    mail: () => stack.mailTo(person.user.email),
  };
}
