import { DAY, HOUR, MINUTE } from '@arengo/contract/time';
import { settle } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { afterEach, expect, test } from 'vitest';
import { payerOn } from './payer';

const stack = stackForSuite({ now: '2027-06-01T10:00:00Z' });
const gateway = () => stack.standIns.payments;
afterEach(() => void (gateway().faults = {}));

test('the amount is the server’s, and the gateway learns nothing of the payer', async () => {
  const payer = await payerOn(stack);
  const payment = await ok(
    payer.start({ provider: 'wallet', amount_cents: 1, status: 'succeeded' }),
  );
  expect(payment).toMatchObject({
    provider: 'wallet',
    amount_cents: 2000,
    currency: 'EUR',
    status: 'created',
  });
  const atGateway = gateway().ledger.find(payment.id);
  expect(atGateway).toMatchObject({ amount_cents: 2000, method: 'wallet' });
  expect(atGateway.return_url).toBe(
    `${stack.url}/payments/return?to=web&language=en`,
  );
});

test('paying on the checkout page activates the membership and leads back to the app', async () => {
  const payer = await payerOn(stack);
  const { checkout_url } = await ok(payer.start({ return_to: 'app' }));
  expect(await (await fetch(checkout_url)).text()).toContain('Pay €20.00');
  const page = await fetch(`${checkout_url}/succeeded`, { method: 'POST' });
  expect(await page.text()).toContain('href="arengo://');
  expect((await payer.card()).status).toBe('active');
});

test('opening the return page confirms nothing', async () => {
  const payer = await payerOn(stack);
  const payment = await ok(payer.start());
  await fetch(gateway().ledger.find(payment.id).return_url);
  await stack.advance(MINUTE);
  expect(await payer.statusOf(payment)).toBe('created');
});

test('many taps at once, by either method, open one payment, which can be found again', async () => {
  const payer = await payerOn(stack);
  const started = await Promise.all(
    Array.from({ length: 10 }, (_, index) =>
      ok(payer.start({ provider: index % 2 ? 'card' : 'wallet' })),
    ),
  );
  expect(started).toEqual(Array(10).fill(started[0]));
  expect((await ok(payer.get('/me/open-payments'))).items).toEqual([
    started[0],
  ]);
});

test('someone else’s membership and payment answer 404', async () => {
  const payer = await payerOn(stack);
  const { id } = await ok(payer.start());
  const stranger = await stack.person({ roles: ['admin'] });
  const answers = await Promise.all([
    stranger.post('/payments', payer.order),
    stranger.get(`/payments/${id}`),
    stranger.post(`/payments/${id}/cancel`),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404]);
  expect((await ok(stranger.get('/me/open-payments'))).items).toEqual([]);
});

test.each([true, false])(
  'a declined payment is tried again as a new one (webhook arrives: %s)',
  async (notify) => {
    const payer = await payerOn(stack);
    const declined = await ok(payer.start());
    await settle(stack, declined, 'failed', notify);
    expect(await payer.card()).toBeNull();

    const retry = await ok(payer.start());
    expect(retry.id).not.toBe(declined.id);
    await settle(stack, retry);
    expect(await payer.statusOf(declined)).toBe('failed');
    expect((await payer.card()).status).toBe('active');
    expect((await payer.start()).body.code).toBe('nothing_to_pay');
  },
);

test('an open checkout can be given up for another method, unless the bank is processing it', async () => {
  const payer = await payerOn(stack);
  const byCard = await ok(payer.start());
  await ok(payer.post(`/payments/${byCard.id}/cancel`));
  expect(gateway().ledger.find(byCard.id).status).toBe('cancelled');

  const byWallet = await ok(payer.start({ provider: 'wallet' }));
  expect(byWallet.provider).toBe('wallet');
  await settle(stack, byWallet, 'pending');
  const { body } = await payer.post(`/payments/${byWallet.id}/cancel`);
  expect(body.code).toBe('payment_processing');
  expect(await payer.statusOf(byWallet)).toBe('created');
});

test.each(['refuse', 'lose_reply', 'stall'])(
  'when the gateway plays "%s", the person is told and the next try resumes the same payment',
  async (fault) => {
    const payer = await payerOn(stack);
    gateway().faults = { create: fault };
    const { status, body } = await payer.start();
    expect([status, body.code]).toEqual([503, 'gateway_unavailable']);
    const { items } = await ok(payer.get('/me/open-payments'));

    gateway().faults = {};
    expect(await ok(payer.start())).toMatchObject({
      id: items[0].id,
      checkout_url: expect.stringContaining('/pay/'),
    });
  },
);

test.each([{}, { create: 'refuse' }])(
  'a checkout left alone fails in time, and is then no longer watched (faults: %j)',
  async (faults) => {
    const payer = await payerOn(stack);
    gateway().faults = faults;
    await payer.start();
    const state = () =>
      stack.query`select status, check_at is not null as watched from payments where user_id = ${payer.user.id}`;

    await stack.advance(2 * HOUR);
    expect(await state()).toEqual([{ status: 'failed', watched: true }]);
    await stack.advance(DAY);
    expect(await state()).toEqual([{ status: 'failed', watched: false }]);
  },
);

test('one person can’t open checkouts without end', async () => {
  const payer = await payerOn(stack);
  for (let tries = 0; tries < 30; tries += 1)
    await settle(stack, await ok(payer.start()), 'failed');
  expect((await payer.start()).status).toBe(429);
});
