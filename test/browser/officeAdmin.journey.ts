import { registrationForm } from '@arengo/test/accounts';
import { callOff, holderOf, publishEvent } from '@arengo/test/events';
import {
  DESK,
  exportedCsv,
  field,
  fillIn,
  openOfficeAs,
  press,
  rowWith,
} from '@arengo/test/office';
import { join, pay } from '@arengo/test/payments';
import { expect, expectAccessible, ok, test } from '@arengo/test/playwright';

test.use({
  ...DESK,
  stackOptions: { demoContent: false, now: '2027-06-10T09:00:00Z' },
});

const follow = (page, name) =>
  page.getByRole('main').getByRole('link', { name }).click();
const choose = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name }).click();
const panel = (page, name) => page.getByRole('region', { name, exact: true });

test('a new install lists what to set first, until it is set', async ({
  page,
  stack,
}) => {
  await stack.query`delete from movement`;
  await stack.query`delete from membership_fees`;
  const register = async () =>
    (await stack.visitor.post('/auth/register', registrationForm())).status;
  await openOfficeAs(page, stack, 'admin');
  await expect(panel(page, 'Set these first')).toBeVisible();
  await expectAccessible(page);
  expect(await register()).toBe(409);

  await follow(page, 'Privacy notice');
  await fillIn(page, {
    Name: 'Città Futura',
    Email: 'info@example.org',
    'Privacy notice': 'We keep little.',
  });
  await press(page, 'Save');
  await expect(page.getByText('This is version 1.')).toBeVisible();
  await fillIn(page, { 'Privacy notice': 'We keep less.' });
  await press(page, 'Save');
  await expect(page.getByText('This is version 2.')).toBeVisible();
  expect(await register()).toBe(200);

  await choose(page, 'Overview');
  await follow(page, 'Membership fee');
  await press(page, 'Set a fee');
  await fillIn(page, { Fee: '15,50' });
  await press(page, 'Save');
  await expect(rowWith(page, '2027')).toContainText('In force€15.50');

  await choose(page, 'Overview');
  await expect(panel(page, 'Members')).toContainText(
    /0Members in 2027.*1Person with.*starts with your first member/,
  );
  await expect(page.getByText('Città Futura')).toBeVisible();
  await expect(panel(page, 'Set these first')).toBeHidden();
});

test('of two admins who set a year’s fee, the second is told and keeps what they typed', async ({
  page,
  stack,
}) => {
  const other = await stack.person({ roles: ['admin'] });
  await openOfficeAs(page, stack, 'admin', 'memberships/fees');
  await press(page, 'Set a fee');
  await fillIn(page, { Fee: '15' });
  await ok(other.put('/admin/fees/2027', { fee_cents: 3000 }));

  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Their version: 30.00');
  await press(page, 'Save');
  await expect(rowWith(page, '2027')).toContainText('In force€15.00');
});

test('an admin finds a person, records their fee, corrects and revokes, and the log shows it', async ({
  page,
  stack,
}) => {
  await join(stack, await stack.person({ last_name: 'Vicina' }));
  const person = await stack.person({
    first_name: 'Niccolò',
    last_name: 'D’Alò',
  });
  await openOfficeAs(page, stack, 'admin', 'people');
  await page.getByRole('searchbox').fill('niccolo dalo');
  await expect(rowWith(page, '@')).toHaveText([/D’Alò.*Not a member/]);
  await expectAccessible(page);
  await follow(page, 'Niccolò D’Alò');

  await press(page, 'Record a fee');
  await fillIn(page, {
    'Date of birth': '1957-03-15',
    'Tax code': 'zzz tst 57c54 h501y',
    City: 'Asti',
    Phone: '300 000 0000',
  });
  await press(page, 'Record a fee');
  await expect(field(page, 'Tax code')).toHaveAccessibleDescription(
    /does not match the date of birth/,
  );
  await fillIn(page, { 'Date of birth': '1957-03-14' });
  await press(page, 'Record a fee');
  await expect(panel(page, 'Membership')).toContainText('Active');
  expect((await ok(person.get('/me/card'))).card.status).toBe('active');

  const flag = page.getByRole('alert').filter({ hasText: 'same tax code' });
  await expect(flag).toContainText('Ada Vicina');
  await expectAccessible(page);
  await press(page, 'Correct');
  await fillIn(page, { 'Tax code': 'ZZZTST57C54H50MQ' });
  await press(page, 'Save');
  await expect(panel(page, 'Details')).toContainText('ZZZTST57C54H50MQ');
  await expect(flag).toBeHidden();

  for (const [act, standing] of [
    ['Revoke', 'Revoked'],
    ['Lift the revocation', 'Active'],
  ]) {
    await press(page, act);
    await page.getByRole('dialog').getByRole('button', { name: act }).click();
    await expect(panel(page, 'Membership')).toContainText(standing);
  }

  await choose(page, 'Memberships');
  await expect(rowWith(page, 'Active')).toContainText([
    'Niccolò D’Alò',
    'Ada Vicina',
  ]);
  expect(await exportedCsv(page)).toContain(
    'Asti,ZZZTST57C54H50MQ,2027,Active',
  );
  await press(page, 'Year before');
  await expect(page.getByText('Nobody is on this list for 2026')).toBeVisible();

  await choose(page, 'Audit log');
  await expect(rowWith(page, 'Ada Prova')).toHaveText([
    /Exported a listMembers · 2027Ada/,
    /Lifted a revocationAda ProvaNiccolò/,
    /Revoked a membership/,
    /Corrected detailsTax code/,
    /Recorded a fee2027 · €20.00/,
  ]);
});

test('the only admin can step down once there is another', async ({
  page,
  stack,
}) => {
  await stack.person({ last_name: 'Erede' });
  await openOfficeAs(page, stack, 'admin', 'people');
  async function switchAdmin(name) {
    await choose(page, 'People');
    await follow(page, name);
    await press(page, 'Change roles');
    await page.getByRole('switch', { name: /^Admin/ }).click();
    await press(page, 'Save');
  }

  await switchAdmin('Ada Prova');
  await expect(page.getByText('This is the only admin.')).toBeVisible();
  await press(page, 'Go back');
  await press(page, 'Discard');

  await switchAdmin('Ada Erede');
  await expect(panel(page, 'Roles')).toContainText('Admin');
  await switchAdmin('Ada Prova');
  await expect(
    page.getByText('Your account no longer opens the back office'),
  ).toBeVisible();
});

test('a failed refund waits on the first page until a retry succeeds', async ({
  page,
  stack,
}) => {
  const event = await publishEvent(stack, { price_cents: 2500 });
  const holder = await holderOf(stack, event, { last_name: 'Creditrice' });
  await pay(stack, holder, 'ticket', holder.ticket.id);
  stack.standIns.payments.faults = { refund: 'refuse' };
  await callOff(event);
  await stack.catchUp();
  // Leaves the next attempt to the admin.
  await stack.query`update payments set check_at = '2028-01-01'`;
  await openOfficeAs(page, stack, 'admin');

  await follow(page, '1 refund needs attention');
  await expect(rowWith(page, 'Ada Creditrice')).toContainText('Refund failed');
  await expectAccessible(page);
  await press(page, 'Retry refund');
  await expect(page.getByText('has still not carried it out')).toBeVisible();
  stack.standIns.payments.faults = {};
  await press(page, 'Retry refund');
  await expect(page.getByText('No refund needs attention')).toBeVisible();

  await press(page, 'All');
  await expect(rowWith(page, 'Ada Creditrice')).toContainText('Refunded€25.00');
  expect(await exportedCsv(page)).toContain('Card,25.00,Refunded');
  await choose(page, 'Overview');
  await expect(page.getByText('Nothing is waiting')).toBeVisible();
});
