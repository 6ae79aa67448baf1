import { ok } from './client';

export const MEMBER_DETAILS = {
  birth_date: '1957-03-14',
  city: 'Torino',
  tax_code: 'ZZZTST57C54H501Y',
  phone: '+393000000000',
};

export const openCheckout = (person, purpose: string, ref_id: string) =>
  ok(person.post('/payments', { purpose, ref_id, provider: 'card' }));

/** Plays the bank. `outcome` is succeeded, failed or pending; `notify: false` loses the webhook. */
export const settle = (stack, payment, outcome = 'succeeded', notify = true) =>
  ok(stack.visitor.post(`/dev/payments/${payment.id}`, { outcome, notify }));

/** Pays for a ticket or membership, and gives the payment as it then stands. */
export async function pay(stack, person, purpose: string, refId: string) {
  const payment = await openCheckout(person, purpose, refId);
  await settle(stack, payment);
  return ok(person.get(`/payments/${payment.id}`));
}

/** Makes the person a member, and gives the card that they then see. `fields` may hold a `year`. */
export async function join(stack, person, fields = {}) {
  const { id } = await ok(
    person.post('/me/memberships', { ...MEMBER_DETAILS, ...fields }),
  );
  await pay(stack, person, 'membership', id);
  return (await ok(person.get('/me/card'))).card;
}
