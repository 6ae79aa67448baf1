import { DAY, MINUTE } from '@arengo/contract/time';
import { mailedCode, otherThan, registered } from '@arengo/test/accounts';
import { publishEvent } from '@arengo/test/events';
import { DESK, field, fillIn, openOfficeAs, press } from '@arengo/test/office';
import { expect, expectAccessible, test } from '@arengo/test/playwright';

test.use({
  ...DESK,
  stackOptions: { demoContent: false, now: '2027-06-10T09:00:00Z' },
});

const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true });
const menu = (page) => page.getByRole('navigation').getByRole('link');

async function signIn(page, stack, { email, password }) {
  await fillIn(page, { 'Email or username': email, Password: password });
  await press(page, 'Continue');
  await expect(heading(page, 'Check your email')).toBeVisible();
  await fillIn(page, { Code: await mailedCode(stack, email) });
  await press(page, 'Sign in');
}

async function newEditor(stack) {
  const editor = await registered(stack);
  await stack.query`update users set roles = '{supporter,editor}' where id = ${editor.user.id}`;
  return editor;
}

test('the first admin sets a password, signs in with a mailed code, and signs out', async ({
  page,
  stack,
}) => {
  const { email } = (await stack.person({ roles: ['admin'] })).user;
  await stack.query`delete from sessions`;
  const password = crypto.randomUUID();
  await page.goto('/office/payments');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Forgot password');
  await fillIn(page, { Email: email });
  await press(page, 'Email me a code');
  await expect(heading(page, 'Choose a password')).toBeVisible();
  const code = await mailedCode(stack, email);
  await fillIn(page, { Code: otherThan(code), 'New password': password });
  await press(page, 'Save password');
  await expect(page.getByText('This code is wrong')).toBeVisible();
  await fillIn(page, { Code: `${code.slice(0, 3)} ${code.slice(3)}` });
  await press(page, 'Save password');
  await expect(page.getByText('Your password is saved')).toBeVisible();

  await signIn(page, stack, { email, password });
  await expect(heading(page, 'Payments')).toBeVisible();
  await page.reload();
  await page.getByRole('link', { name: 'Sign out' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await stack.query`select id from sessions`).toEqual([]);
});

test('a supporter is turned away, and an editor gets no admin page', async ({
  page,
  stack,
}) => {
  const { email, password } = await registered(stack);
  await page.goto('/office/');
  await fillIn(page, { 'Email or username': email, Password: password });
  await press(page, 'Continue');
  await expect(
    page.getByText('The back office is for editors and'),
  ).toBeVisible();

  await signIn(page, stack, await newEditor(stack));
  await expect(heading(page, 'Overview')).toBeVisible();
  await expect(menu(page)).toContainText(['Overview', 'Events']);
  await expect(
    menu(page).filter({ hasText: /People|Payments|Audit/ }),
  ).toHaveCount(0);
  await page.goto('/office/people');
  await expect(heading(page, 'This page is for admins')).toBeVisible();
  for (const path of ['nowhere', 'events/mistyped']) {
    await page.goto(`/office/${path}`);
    await expect(heading(page, 'There is no such page')).toBeVisible();
  }
});

test('a form outlasts the end of the session, for its writer alone', async ({
  page,
  stack,
}) => {
  const [editor, colleague] = [await newEditor(stack), await newEditor(stack)];
  const event = await publishEvent(stack);
  await page.goto(`/office/events/${event.id}/edit`);
  await signIn(page, stack, editor);

  async function saveTooLate(Title) {
    await fillIn(page, { Title });
    await stack.advance(DAY + MINUTE);
    await press(page, 'Save');
    await expect(page.getByText('Your session has ended.')).toBeVisible();
  }

  await saveTooLate('Written overnight');
  await signIn(page, stack, editor);
  await press(page, 'Save');
  await expect(heading(page, 'Written overnight')).toBeVisible();

  await page.getByRole('link', { name: 'Edit' }).click();
  await saveTooLate('Not for a colleague');
  await signIn(page, stack, colleague);
  await expect(field(page, 'Title')).toHaveValue('Written overnight');
});

test('on a tablet, typed text survives a change of language and a slip of the finger', async ({
  newPage,
  stack,
}) => {
  const page = await newPage({
    viewport: { width: 768, height: 1024 },
    locale: 'it-IT',
  });
  await openOfficeAs(page, stack, 'editor', 'events/new');
  await fillIn(page, { Titolo: 'Assemblea' });
  await press(page, 'Rivedi e pubblica');
  await expect(field(page, 'Luogo')).toHaveAccessibleDescription(
    'Compila questo campo.',
  );

  await press(page, 'Apri il menu');
  await press(page, 'English');
  await menu(page).getByText('Overview').click();
  await press(page, 'Keep editing');
  await expect(field(page, 'Title')).toHaveValue('Assemblea');

  await page.route('**/admin/events?*', (route) => route.abort());
  await page.getByRole('link', { name: 'Go back' }).click();
  await press(page, 'Discard');
  await expect(page.getByText('The server did not answer.')).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(heading(page, 'No events are coming')).toBeVisible();
});
