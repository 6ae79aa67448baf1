import { MINUTE } from '@arengo/contract/time';
import { loseSignal, openApp, openTab } from '@arengo/test/app';
import { holderOf, publishEvent } from '@arengo/test/events';
import { MEMBER_DETAILS, join, settle } from '@arengo/test/payments';
import { expect, expectAccessible, ok, test } from '@arengo/test/playwright';

test.use({ stackOptions: { demoContent: false, now: '2027-06-01T10:00:00Z' } });

const tap = (app, name: string) =>
  app.getByRole('button', { name, exact: true }).click();
const cardCode = (app) => app.getByRole('img', { name: /membership card/ });

async function openCheckout(page, button = 'Pay €20.00', app = page) {
  const [checkout] = await Promise.all([
    page.waitForEvent('popup'),
    tap(app, button),
  ]);
  return checkout;
}

/** Presses a button of the bank's page, which the app then closes. */
async function answer(checkout, button: string) {
  await Promise.all([
    checkout.waitForEvent('close'),
    checkout.getByRole('button', { name: button }).click({ noWaitAfter: true }),
  ]);
}

async function openUnpaidFee(page, stack) {
  const person = await stack.person();
  const { id } = await ok(person.post('/me/memberships', MEMBER_DETAILS));
  await openApp(page, { token: person.token, path: `pay/membership/${id}` });
  return { person, id };
}

test('a supporter born in 1938 joins from a far time zone, and has the card offline', async ({
  newPage,
  stack,
}) => {
  const page = await newPage({ timezoneId: 'Pacific/Pago_Pago' });
  const person = await stack.person();
  await openApp(page, { token: person.token, path: 'card' });
  await tap(page, 'Join');
  await page.getByLabel('Date of birth').fill('1938-01-01');
  await page.getByLabel('City').fill('Forlì');
  await page.getByLabel('Tax code').fill('zzz tst 38a01 h501b');
  await page.getByLabel('Phone').fill('300 000 0000');
  await expectAccessible(page);
  await tap(page, 'Continue to payment');
  await expect(page.getByRole('radio', { name: /^Card/ })).toBeChecked();
  await expectAccessible(page);
  await answer(await openCheckout(page), 'Pay €20.00');

  await expect(page.getByText(/^No\. \d{4} \d{3}$/)).toBeVisible();
  await expect(page.getByText('Until 31 Dec 2027')).toBeVisible();
  expect((await ok(person.get('/me'))).birth_date).toBe('1938-01-01');

  await loseSignal(page);
  await page.reload();
  await expect(cardCode(page)).toBeVisible();
  await expect(page.getByText(/^Offline · saved/)).toBeVisible();
  await expectAccessible(page);
});

test('a declined card leaves the membership unpaid and the Card tab on Join', async ({
  page,
  stack,
}) => {
  const { person, id } = await openUnpaidFee(page, stack);
  await answer(await openCheckout(page), 'Decline');
  await expect(page.getByRole('alert')).toContainText('declined');
  expect((await ok(person.get(`/me/memberships/${id}`))).status).toBe(
    'pending_payment',
  );
  await page.goto('/app/card');
  await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
});

test('a member renews in November, through a payment that stays pending over a restart', async ({
  page,
  stack,
}) => {
  const person = await stack.person();
  await join(stack, person);
  await stack.moveClock('2027-11-01T08:00:00+01:00');
  await openApp(page, { token: person.token, path: 'card' });
  await tap(page, 'Renew for 2028');
  await tap(page, 'Continue to payment');
  await page.getByRole('radio', { name: /^Wallet/ }).click();
  const checkout = await openCheckout(page);
  await tap(checkout, 'Stay pending');
  await expect(checkout.getByText('You can close this page')).toBeVisible();
  await checkout.close();

  await page.goto('/app/card');
  await tap(page, 'Resume payment');
  await answer(await openCheckout(page, 'Open the payment page'), 'Pay €20.00');
  await expect(page.getByText('Renewed for 2028')).toBeVisible();

  await stack.moveClock('2028-01-01T00:01:00+01:00');
  await page.reload();
  await expect(page.getByText('Until 31 Dec 2028')).toBeVisible();
});

test('a ticket’s payment counts down its hold, and still ends in the ticket at minute 16', async ({
  page,
  stack,
}) => {
  const event = await publishEvent(stack, { price_cents: 1000 });
  const { token, ticket } = await holderOf(stack, event);
  await openApp(page, { token, path: `pay/ticket/${ticket.id}` });
  await expect(page.getByRole('timer')).toContainText(/1\d:\d\d/);
  const checkout = await openCheckout(page, 'Pay €10.00');
  await tap(checkout, 'Stay pending');
  await expect(checkout.getByText('You can close this page')).toBeVisible();

  await stack.advance(16 * MINUTE);
  await expect(page.getByText('Your seat is no longer held')).toBeVisible();
  await settle(stack, stack.standIns.payments.ledger.all()[0]);
  await expect(page.getByRole('img', { name: 'Entry QR code' })).toBeVisible();
});

test('with popups blocked the checkout opens in place, and leads back', async ({
  page,
  stack,
}) => {
  await page.addInitScript(() => (window.open = () => null));
  await openUnpaidFee(page, stack);
  await tap(page, 'Pay €20.00');
  await expect(page.getByText('Test bank')).toBeVisible();
  await tap(page, 'Pay €20.00');
  await page.getByRole('link', { name: 'Back to Arengo' }).click();
  await openTab(page, 'Card');
  await expect(cardCode(page)).toBeVisible();
});

test('paying works from an app that runs in a frame', async ({
  page,
  stack,
}) => {
  await openUnpaidFee(page, stack);
  await expect(page.getByText('How would you like to pay?')).toBeVisible();
  const address = page.url();
  await page.goto('/health');
  await page.evaluate((src) => {
    const frame = document.createElement('iframe');
    document.body.replaceChildren(
      Object.assign(frame, { src, width: 360, height: 740 }),
    );
  }, address);
  const app = page.frameLocator('iframe');
  await answer(await openCheckout(page, 'Pay €20.00', app), 'Pay €20.00');
  await expect(cardCode(app)).toBeVisible();
});
