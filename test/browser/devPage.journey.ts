import { TEST_PASSWORD } from '@arengo/dev/logins';
import { openTab } from '@arengo/test/app';
import { DESK } from '@arengo/test/office';
import { expect, test } from '@arengo/test/playwright';
import { entryCode, shown, tap } from '@arengo/test/steps';

test.use({ stackOptions: { now: '2027-06-01T10:00:00Z' } });

test('one person at one laptop books, is reminded, gets through the door and starts again', async ({
  newPage,
  stack,
}) => {
  const page = await newPage(DESK);
  const member = page.frameLocator('[name=member]');
  const staff = page.frameLocator('[name=staff]');
  await page.goto('/dev/');
  await expect(shown(page, TEST_PASSWORD)).toBeVisible();

  await page.getByLabel('Sign the member’s phone in').selectOption('supporter');
  await openTab(member, 'Events');
  await tap(member, /Neighbourhood assembly/);
  await tap(member, 'Book');
  await expect(entryCode(member)).toBeVisible();
  await expect(page.getByRole('log')).toContainText('You are booked');
  await expect(page.locator('#mail')).toContainText('supporter@arengo.test');

  await tap(page, 'Jump to the next reminder');
  await expect(page.locator('#now')).toContainText('18:00');
  await expect(page.getByRole('log')).toContainText('Reminder');

  await openTab(staff, 'More');
  await tap(staff, 'Staff scanner');
  await tap(staff, /Neighbourhood assembly/);
  await expect(staff.getByTestId('verdict-green')).toContainText(
    'Luca Bellini',
  );

  page.once('dialog', (question) => question.accept());
  await tap(page, 'Reset');
  await expect(shown(member, 'Email and password')).toBeVisible();
  expect(await stack.query`select from scans`).toEqual([]);
});
