import { MINUTE } from '@arengo/contract/time';
import { settle } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { randomBytes, randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { afterEach, expect, test } from 'vitest';
import { payerOn } from './payer';

// Years from the real clock, which alone may judge a webhook's age.
const stack = stackForSuite({ now: '2040-06-01T10:00:00Z' });
const gateway = () => stack.standIns.payments;
const changeAtGateway = ({ id }, fields) =>
  gateway().ledger.save({ ...gateway().ledger.find(id), ...fields });
afterEach(() => void (gateway().faults = {}));

function sendWebhook(
  data,
  {
    secret = stack.context.settings.PAYMENT_WEBHOOK_SECRET,
    ageMs = 0,
    signed = data,
  } = {},
) {
  const sentAt = new Date(Date.now() - ageMs);
  return stack.visitor.post(
    '/payments/webhook',
    { data },
    {
      'webhook-id': 'message',
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(
        'message',
        sentAt,
        JSON.stringify({ data: signed }),
      ),
    },
  );
}

test('one confirmation delivered many times at once activates one year, once', async () => {
  const payer = await payerOn(stack);
  const payment = await ok(payer.start());
  await Promise.all(Array.from({ length: 8 }, () => settle(stack, payment)));
  const card = await payer.card();
  await settle(stack, payment);

  expect(await payer.mail()).toHaveLength(1);
  expect(await ok(payer.get('/me/card'))).toEqual({ card });
  expect(await payer.statusOf(payment)).toBe('succeeded');
});

test.each([
  ['another secret', { secret: `whsec_${randomBytes(24).toString('base64')}` }],
  ['an old timestamp', { ageMs: 6 * MINUTE }],
  ['another body’s signature', { signed: { id: randomUUID() } }],
])('a webhook with %s is refused', async (_name, options) => {
  expect((await sendWebhook({ id: randomUUID() }, options)).status).toBe(400);
});

test('a webhook with no signature is refused, and one for an unknown payment is let go', async () => {
  expect((await stack.visitor.post('/payments/webhook')).status).toBe(400);
  expect((await sendWebhook({ id: randomUUID() })).status).toBe(200);
});

test('a signed webhook is only a hint', async () => {
  const payer = await payerOn(stack);
  const payment = await ok(payer.start());
  await ok(sendWebhook({ id: payment.id, status: 'paid' }));
  expect(await payer.statusOf(payment)).toBe('created');
});

test('a confirmation that never arrives is found by asking, once the gateway answers', async () => {
  const payer = await payerOn(stack);
  const payment = await ok(payer.start());
  gateway().faults = { read: 'refuse' };
  await settle(stack, payment, 'succeeded', false);
  await stack.advance(MINUTE);
  expect(await payer.card()).toBeNull();

  gateway().faults = {};
  await stack.advance(MINUTE);
  expect((await payer.card()).status).toBe('active');
});

test('a late "failed" never undoes a success', async () => {
  const payer = await payerOn(stack);
  const payment = await ok(payer.start());
  await settle(stack, payment);
  changeAtGateway(payment, { status: 'declined' });
  await ok(sendWebhook({ id: payment.id }));
  expect(await payer.statusOf(payment)).toBe('succeeded');
  expect((await payer.card()).status).toBe('active');
});

test('money taken after a decline, with no webhook, still buys the card and closes the retry', async () => {
  const payer = await payerOn(stack);
  const first = await ok(payer.start());
  await settle(stack, first, 'failed');
  const retry = await ok(payer.start());
  await settle(stack, first, 'succeeded', false);
  await stack.advance(MINUTE);
  expect((await payer.card()).status).toBe('active');
  expect(gateway().ledger.find(retry.id).status).toBe('cancelled');
});

test('of two payments that land together one is kept, the other is refunded, and the person is told', async () => {
  const payer = await payerOn(stack);
  const first = await ok(payer.start());
  await settle(stack, first, 'failed');
  const both = [first, await ok(payer.start())];
  await Promise.all(both.map((payment) => settle(stack, payment)));

  const mail = await payer.mail();
  expect((await Promise.all(both.map(payer.statusOf))).sort()).toEqual([
    'refunded',
    'succeeded',
  ]);
  expect((await payer.card()).status).toBe('active');
  expect(mail.filter(({ subject }) => subject === 'Refund receipt')).toEqual([
    expect.objectContaining({ text: expect.stringContaining('already paid') }),
  ]);
});

test.each([{ amount_cents: 200 }, { currency: 'USD' }])(
  'a checkout paid with %j buys nothing and is refunded',
  async (difference) => {
    const payer = await payerOn(stack);
    const payment = await ok(payer.start());
    changeAtGateway(payment, difference);
    await settle(stack, payment);
    await stack.catchUp();
    expect(await payer.card()).toBeNull();
    expect(await payer.statusOf(payment)).toBe('refunded');
  },
);

test('the receipt comes whatever the preferences, in the person’s language, and names them, the sum and the movement', async () => {
  const payer = await payerOn(stack, {
    language: 'it',
    first_name: '<b>Niccolò',
    last_name: 'D’Alò',
  });
  await ok(payer.patch('/me', { notif_prefs: { events: false, news: false } }));
  const payment = await ok(payer.start());
  await settle(stack, payment);
  const [{ subject, text, html }] = await payer.mail();
  expect(subject).toBe('Ricevuta di pagamento');
  for (const fact of [
    'Iscrizione: 2040',
    'Importo: 20,00',
    'Data: 1 giu 2040',
    '<b>Niccolò D’Alò',
    'ZZZTST57C54H501Y',
    payment.provider_ref,
    'Via dei Mille',
  ]) {
    expect(text).toContain(fact);
  }
  expect(html).not.toContain('<b>');
});
