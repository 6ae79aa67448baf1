import { MINUTE } from '@arengo/contract/time';
import { TEST_PASSWORD } from '@arengo/dev/logins';
import {
  mailedCode,
  otherThan,
  registered,
  registrationForm,
} from '@arengo/test/accounts';
import { openApp, openTab } from '@arengo/test/app';
import { expect, expectAccessible, ok, test } from '@arengo/test/playwright';

const press = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const codeField = (page) => field(page, 'Six-digit code');

async function expectSignedInAs(page, name) {
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await openTab(page, 'More');
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('a newcomer registers, comes back with the code after the app was closed, and is invited to join', async ({
  page,
  stack,
}) => {
  const { email, password } = registrationForm();
  await page.goto('/app/');
  await expect(page.getByText('Join. Show up. Take part.')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Create an account', 'link');
  await field(page, 'First name').fill('Niccolò');
  await field(page, 'Last name').fill('D’Alò');
  await field(page, 'Username').fill('Member');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('too short');
  await press(page, 'Create my account');
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await expect(page.getByText('without this consent')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Read the privacy notice', 'link');
  await expect(page.getByText('we never sell it')).toBeVisible();
  await press(page, 'Back');
  await page.getByRole('checkbox', { name: /political opinions/ }).click();
  await field(page, 'Password').fill(password);
  await press(page, 'Create my account');
  await expect(page.getByText('This username is taken.')).toBeInViewport();
  await field(page, 'Username').fill('nico');
  await press(page, 'Create my account');
  await expect(codeField(page)).toBeFocused();

  await page.goto('/app/');
  await expect(page.getByText(`We have written to ${email}.`)).toBeVisible();
  await expectAccessible(page);
  await codeField(page).pressSequentially(await mailedCode(stack, email));

  await expectSignedInAs(page, 'Niccolò D’Alò');
  await openTab(page, 'Card');
  await expect(page.getByRole('button', { name: /^Join/ })).toBeVisible();
});

test('a visitor looks around, signs in to book, and is back on the event', async ({
  page,
  stack,
}) => {
  const { items } = await ok(stack.visitor.get('/events'));
  const event = items.find(
    (one) =>
      one.status === 'published' &&
      one.starts_at > stack.fromNow(10 * MINUTE) &&
      one.price_cents === 0 &&
      !one.members_only &&
      one.seats_left !== 0,
  );
  await page.goto('/app/');
  await press(page, 'Look around first', 'link');
  await openTab(page, 'Events');
  await page.getByRole('button', { name: event.title }).click();
  await press(page, 'Book');

  await press(page, 'Email and password');
  await field(page, 'Email or username').fill(' Reviewer ');
  await field(page, 'Password').fill('not the password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('don’t match an account');
  await expectAccessible(page);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: event.title })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/events/${event.id}$`));
});

test('five wrong codes mean a wait of fifteen minutes, after which a new code works', async ({
  page,
  stack,
}) => {
  const email = 'supporter@arengo.test';
  await page.goto('/app/');
  await press(page, 'Email me a code');
  await field(page, 'Email').fill(email);
  await press(page, 'Send the code');
  await expect(codeField(page)).toBeFocused();
  const code = await mailedCode(stack, email);

  for (let tries = 1; tries < 5; tries += 1) {
    await codeField(page).fill(otherThan(code));
    await expect(page.getByText('This code is wrong')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  }
  await codeField(page).fill(otherThan(code));
  await expect(page.getByText('Try again in 15 minutes.')).toBeVisible();
  await expect(codeField(page)).toBeHidden();

  await page.reload();
  await codeField(page).fill(code);
  await expect(page.getByText('Too many wrong codes')).toBeVisible();

  await stack.advance(15 * MINUTE);
  await page.reload();
  await press(page, 'Send a new code');
  await expect(page.getByText('New code requested')).toBeVisible();
  await codeField(page).fill(`Code: ${await mailedCode(stack, email)} `);
  await expectSignedInAs(page, 'Luca Bellini');
});

test('a forgotten password is replaced with a mailed code', async ({
  page,
  stack,
}) => {
  const person = await registered(stack);
  const { password } = registrationForm();
  await page.goto('/app/');
  await press(page, 'Forgot password', 'link');
  await field(page, 'Email').fill(person.email);
  await press(page, 'Send the code');
  await expect(codeField(page)).toBeFocused();

  await codeField(page).fill(await mailedCode(stack, person.email));
  await expect(field(page, 'New password')).toBeFocused();
  await page.keyboard.type(password);
  await press(page, 'Save and sign in');

  await expectSignedInAs(page, 'Nadia Testa');
  await ok(
    stack.visitor.post('/auth/login', { login: person.email, password }),
  );
});

test('Recover username says the same to everyone, and writes only to an account', async ({
  page,
  stack,
}) => {
  for (const email of ['nobody@arengo.test', 'staff@arengo.test']) {
    await openApp(page, { path: 'welcome' });
    await press(page, 'Recover username', 'link');
    await field(page, 'Email').fill(email);
    await press(page, 'Send my username');
    await expect(
      page.getByText(
        'If that address has an account, we have sent the username to it.',
      ),
    ).toBeVisible();
  }

  expect(await stack.mailTo('nobody@arengo.test')).toEqual([]);
  expect(await stack.mailTo('staff@arengo.test')).toContainEqual(
    expect.objectContaining({
      text: expect.stringContaining('Username: staff'),
    }),
  );
  await press(page, 'Sign in');
  await expect(field(page, 'Email or username')).toBeVisible();
});

test('nothing of the last person is left for the next one on the same phone', async ({
  page,
  stack,
}) => {
  const { token, user } = await ok(
    stack.visitor.post('/auth/login', {
      login: 'member',
      password: TEST_PASSWORD,
    }),
  );
  const { card } = await ok(stack.withToken(token).get('/me/card'));
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, { token, path: 'card' });
  await expect.poll(stored).toContain(card.qr_token);

  await openTab(page, 'More');
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');
  await press(page, 'Sign in');
  await press(page, 'Email and password');
  await field(page, 'Email or username').fill('supporter');
  await field(page, 'Password').fill(TEST_PASSWORD);
  await press(page, 'Sign in');
  await openTab(page, 'Card');

  await expect(page.getByRole('button', { name: /^Join/ })).toBeVisible();
  for (const trace of [token, user.id, user.email, card.qr_token])
    expect(await stored()).not.toContain(trace);
  expect((await stack.withToken(token).get('/me')).status).toBe(401);
});
