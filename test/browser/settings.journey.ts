import { registered, registrationForm } from '@arengo/test/accounts';
import { loseSignal, openApp } from '@arengo/test/app';
import { expect, expectAccessible, ok, test } from '@arengo/test/playwright';

test('the profile, the consent and the language are changed from Settings, and wait for a connection', async ({
  page,
  stack,
}) => {
  const person = await registered(stack, { marketing_consent: true });
  const consent = page.getByRole('switch', { name: /Campaigns/ });
  const save = page.getByRole('button', { name: 'Save' });
  await openApp(page, { token: person.token, path: 'more' });
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await expect(page.getByText('segreteria@arengo.test')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Privacy notice' }).click();
  await expect(page.getByText(/reveal your political opinions/)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  const regainSignal = await loseSignal(page);
  await expect(consent).toBeDisabled();
  await page.getByRole('button', { name: /Edit profile/ }).click();
  await page.getByLabel('First name').fill('Nadia Sole');
  await page.getByLabel('Phone').fill('300 12');
  await expect(save).toBeDisabled();
  await regainSignal();

  await save.click();
  await expect(page.getByText('Enter a phone number such as')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Phone').fill('300 123 4567');
  await save.click();
  await expect(page.getByRole('button', { name: /Nadia Sole/ })).toBeVisible();

  await consent.click();
  await expect(consent).not.toBeChecked();
  await page.getByRole('button', { name: /Language/ }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();
  await expect(
    page.getByRole('heading', { name: 'Impostazioni' }),
  ).toBeVisible();
  await expect
    .poll(() => ok(person.get('/me')))
    .toMatchObject({
      first_name: 'Nadia Sole',
      phone: '3001234567',
      city: null,
      marketing_consent: false,
      language: 'it',
    });
});

test('changing the password signs the other phone out', async ({
  page,
  newPage,
  stack,
}) => {
  const { email, password, token } = await registered(stack);
  const second = await ok(
    stack.visitor.post('/auth/login', { login: email, password }),
  );
  const otherPhone = await newPage();
  await openApp(otherPhone, { token: second.token, path: 'more' });
  await expect(otherPhone.getByText('Nadia Testa')).toBeVisible();

  await openApp(page, { token, path: 'settings' });
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password').fill(registrationForm().password);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('not your current password')).toBeVisible();
  await page.getByLabel('Current password').fill(password);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('New password saved')).toBeVisible();

  await otherPhone.reload();
  await expect(
    otherPhone.getByRole('button', { name: 'Sign in' }),
  ).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /Nadia Testa/ })).toBeVisible();
});
