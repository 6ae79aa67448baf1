import { TEST_PASSWORD } from '@arengo/dev/logins';
import { mailedCode, registrationForm } from '@arengo/test/accounts';
import { openTab } from '@arengo/test/app';
import { installCamera } from '@arengo/test/camera';
import { MEMBER_DETAILS } from '@arengo/test/payments';
import { expect, test } from '@arengo/test/playwright';
import {
  entryCode,
  fillIn,
  payAtBank,
  shown,
  signIn,
  tap,
} from '@arengo/test/steps';

test.use({ stackOptions: { now: '2027-06-01T10:00:00Z' } });

test('a newcomer registers, joins, books the members’ congress and is let in by a volunteer’s camera', async ({
  stack,
  page,
  newPage,
}) => {
  await test.step('register and verify', async () => {
    const form = registrationForm();
    await page.goto('/app/');
    await page.getByRole('link', { name: 'Create an account' }).click();
    await fillIn(page, {
      'First name': 'Nadia',
      'Last name': 'Testa',
      Username: form.username,
      Email: form.email,
      Password: form.password,
    });
    await page.getByRole('checkbox', { name: /political opinions/ }).click();
    await tap(page, 'Create my account');
    await expect(shown(page, /We have written to/)).toBeVisible();
    await fillIn(page, {
      'Six-digit code': await mailedCode(stack, form.email),
    });
  });

  await test.step('pay for membership and see the card', async () => {
    await openTab(page, 'Card');
    await tap(page, 'Join');
    await page.getByLabel('Date of birth').fill(MEMBER_DETAILS.birth_date);
    await fillIn(page, {
      City: MEMBER_DETAILS.city,
      'Tax code': MEMBER_DETAILS.tax_code,
      Phone: MEMBER_DETAILS.phone,
    });
    await tap(page, 'Continue to payment');
    await payAtBank(page, '€20.00');
    await expect(
      page.getByRole('img', { name: /membership card/ }),
    ).toBeVisible();
    await expect(shown(page, 'Until 31 Dec 2027')).toBeVisible();
  });

  await test.step('book and pay for a seat', async () => {
    await openTab(page, 'Events');
    await tap(page, /National congress/);
    await expect(shown(page, 'Your 2027 card lets you book')).toBeVisible();
    await tap(page, 'Book');
    await payAtBank(page, '€10.00');
    await expect(entryCode(page)).toBeVisible();
  });

  await test.step('show the ticket at the door, on the day', async () => {
    await stack.moveClock('2027-06-13T09:10:00+02:00');
    await page.goto('/app/');
    await tap(page, /Your next event · today 10:00/);
    await expect(entryCode(page)).toBeVisible();

    const door = await newPage();
    const camera = await installCamera(door);
    await door.goto('/app/');
    await signIn(door, 'staff', TEST_PASSWORD);
    await openTab(door, 'More');
    await tap(door, 'Staff scanner');
    await tap(door, /National congress/);
    await camera.show(await page.screenshot());
    await expect(door.getByTestId('verdict-green')).toContainText(
      'Nadia Testa',
    );
    await expect(shown(page, /^Checked in today at 09:\d\d/)).toBeVisible();
  });
});
