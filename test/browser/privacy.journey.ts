import { json } from 'node:stream/consumers';
import { loseSignal, openApp } from '@arengo/test/app';
import { reply, startThread } from '@arengo/test/community';
import { holderOf, publishEvent, seatsLeft } from '@arengo/test/events';
import { DESK, openOfficeAs, rowWith } from '@arengo/test/office';
import { join, pay } from '@arengo/test/payments';
import { expect, expectAccessible, test } from '@arengo/test/playwright';
import { button, shown, tap } from '@arengo/test/steps';

test.use({ stackOptions: { demoContent: false, now: '2027-06-10T09:00:00Z' } });

const NICCOLO = { first_name: 'Niccolò', last_name: 'D’Alò' };

async function fileFrom(page, buttonName) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, buttonName),
  ]);
  return {
    name: file.suggestedFilename(),
    content: await json(await file.createReadStream()),
  };
}

test('a member exports their data, after a lost signal and a failure', async ({
  page,
  stack,
}) => {
  const person = await stack.person(NICCOLO);
  const { card_number } = await join(stack, person);
  await openApp(page, { token: person.token, path: 'settings' });
  await tap(page, 'Export my data');
  await expect(shown(page, 'Your data, in one file')).toBeVisible();
  await expectAccessible(page);

  const regainSignal = await loseSignal(page);
  await expect(button(page, 'Save or share the file')).toBeDisabled();
  await regainSignal();
  await page.route(
    '/me/export',
    (route) => route.fulfill({ status: 500, json: {} }),
    { times: 1 },
  );
  await tap(page, 'Save or share the file');
  await expect(shown(page, /went wrong on our side/)).toBeVisible();

  expect(await fileFrom(page, 'Save or share the file')).toMatchObject({
    name: 'My-data-2027-06-10.json',
    content: { user: NICCOLO, memberships: [{ card_number }] },
  });
});

test('someone who owns posts deletes their account: they are signed out, and their posts show as “Deleted user”', async ({
  page,
  newPage,
  stack,
}) => {
  const event = await publishEvent(stack, { price_cents: 1250 });
  const author = await holderOf(stack, event, NICCOLO);
  const payment = await pay(stack, author, 'ticket', author.ticket.id);
  const thread = await startThread(author);
  await reply(author, thread, 'Two seats left.');
  const reader = await newPage();
  await openApp(reader, {
    token: (await stack.person()).token,
    path: `threads/${thread.id}`,
  });
  await expect(shown(reader, /Niccolò D/)).toHaveCount(2);

  await openApp(page, { token: author.token, path: 'more' });
  await tap(page, 'Settings');
  await tap(page, 'Delete my account');
  await expect(shown(page, /We refund €12\.50/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await author.get('/me')).status).toBe(401);
  await stack.catchUp();
  expect(stack.standIns.payments.ledger.find(payment.id).status).toBe(
    'refunded',
  );

  await reader.reload();
  await expect(shown(reader, /Deleted user/)).toHaveCount(2);
  await expect(shown(reader, 'Two seats left.')).toBeVisible();
  await expect(shown(reader, /Niccolò/)).toHaveCount(0);
});

test('the only admin is told why they can’t go, and nobody can offline', async ({
  page,
  stack,
}) => {
  const { token } = await stack.person({ roles: ['admin'] });
  await openApp(page, { token, path: 'settings/delete' });
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await expect(shown(page, /only admin/)).toBeVisible();
  await expectAccessible(page);

  await loseSignal(page);
  await page.reload();
  await expect(shown(page, 'Payments, for 10 years')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
});

test('an admin exports and then deletes a person who asked in writing', async ({
  newPage,
  stack,
}) => {
  const event = await publishEvent(stack, { price_cents: 1250, capacity: 1 });
  const person = await holderOf(stack, event, NICCOLO);
  await pay(stack, person, 'ticket', person.ticket.id);
  const desk = await newPage(DESK);
  const openArea = (name) =>
    desk.getByRole('navigation').getByRole('link', { name }).click();
  await openOfficeAs(desk, stack, 'admin', `people/${person.user.id}`);

  expect(await fileFrom(desk, 'Export their data')).toMatchObject({
    name: `${person.user.username}.json`,
    content: { user: NICCOLO, tickets: [{ event_title: event.title }] },
  });
  await tap(desk, 'Delete the account');
  await expect(desk.getByRole('dialog')).toContainText('Niccolò D’Alò');
  await tap(desk, 'Delete for good');
  await expect(shown(desk, 'Account deleted')).toBeVisible();
  await expect(rowWith(desk, 'Prova')).toHaveCount(2);
  await expect(rowWith(desk, 'D’Alò')).toHaveCount(0);
  expect(await seatsLeft(event)).toBe(1);

  await stack.catchUp();
  await openArea('Payments');
  await expect(rowWith(desk, 'Niccolò D’Alò')).toContainText('Refunded');
  await openArea('Audit log');
  for (const act of ['Deleted an account', 'Exported a person’s data'])
    await expect(rowWith(desk, act)).toContainText(/Ada Prova.*Deleted user/);
});
