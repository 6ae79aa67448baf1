import { TEST_PASSWORD } from '@arengo/dev/logins';
import { loseSignal, openApp, openTab } from '../support/app';
import { askForHelp } from '../support/content';
import { expect, expectAccessible, ok, test } from '../support/playwright';
import { button, fillIn, shown, signIn, tap } from '../support/steps';

test('a visitor signs in to ask, follows the mailed reply, answers back and closes', async ({
  stack,
  page,
}) => {
  await openApp(page);
  await openTab(page, 'More');
  await tap(page, 'Support');
  await expect(shown(page, 'segreteria@arengo.test')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Write to the team');
  await signIn(page, 'supporter', TEST_PASSWORD);

  await tap(page, 'Send');
  await expect(shown(page, 'Fill this in.')).toHaveCount(2);
  await expectAccessible(page);
  await tap(page, 'Topic: Choose');
  await tap(page, 'Membership');
  await fillIn(page, { 'Your message': 'Can I pay <b>in cash</b>?' });
  await tap(page, 'Send');
  await expect(shown(page, 'Waiting for the team')).toBeVisible();
  await expect(shown(page, 'Can I pay <b>in cash</b>?')).toBeVisible();
  const id = page.url().split('/').at(-1);
  await tap(page, 'Back');
  await expect(button(page, /Membership.*in cash/)).toBeVisible();
  await expectAccessible(page);

  const admin = await stack.person({ roles: ['admin'] });
  await ok(admin.post(`/admin/support/${id}/messages`, { body: 'Yes.' }));
  const [mail] = await stack.mailTo('supporter@arengo.test');
  await page.goto(/http\S+/.exec(mail.text)[0]);
  await expect(shown(page, 'Yes.')).toBeVisible();
  await expectAccessible(page);

  await fillIn(page, { 'Your message': 'Thank you.' });
  await tap(page, 'Send');
  await expect(shown(page, 'Waiting for the team')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('');

  await tap(page, 'Close the request');
  await button(page.getByRole('dialog'), 'Close the request').click();
  await expect(shown(page, 'This request is closed.')).toBeVisible();
  expect(await ok(admin.get(`/admin/support/${id}`))).toMatchObject({
    status: 'closed',
    messages: [{}, {}, { body: 'Thank you.' }],
  });
});

test('with no signal a request can be read, and what is typed waits', async ({
  stack,
  page,
}) => {
  const person = await stack.person();
  const { id } = await askForHelp(person);
  await openApp(page, { token: person.token, path: `support/${id}` });
  await expect(shown(page, 'Where is my card?')).toBeVisible();

  const regainSignal = await loseSignal(page);
  await page.reload();
  await expect(shown(page, 'Where is my card?')).toBeVisible();
  await fillIn(page, { 'Your message': 'Found it.' });
  await expect(button(page, 'Send')).toBeDisabled();

  await regainSignal();
  await tap(page, 'Send');
  await expect(page.getByRole('textbox')).toHaveValue('');
  await expect(shown(page, 'Found it.')).toBeVisible();
});
