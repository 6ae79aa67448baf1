import { DAY, MINUTE } from '@arengo/contract/time';
import {
  editEvent,
  eventFields,
  holderOf,
  publishEvent,
} from '@arengo/test/events';
import {
  DESK,
  exportedCsv,
  field,
  fillIn,
  loseReplyTo,
  openOfficeAs,
  press,
  rowWith,
} from '@arengo/test/office';
import { pay } from '@arengo/test/payments';
import { phoneOf } from '@arengo/test/phone';
import { expect, expectAccessible, ok, test } from '@arengo/test/playwright';

test.use({
  ...DESK,
  stackOptions: { demoContent: false, now: '2027-06-10T09:00:00Z' },
});

const preview = (page) =>
  page.getByRole('region', { name: 'Preview of the notice' });
const countOf = (page, outcome) =>
  page.locator(`dt:text-is("${outcome}") + dd`);

test('an editor previews and publishes an event, once even when a reply is lost', async ({
  page,
  stack,
}) => {
  await phoneOf(stack, await stack.person());
  await ok(
    (await stack.person()).patch('/me', { followed_regions: ['Lazio'] }),
  );
  await openOfficeAs(page, stack, 'editor', 'events');
  await page.getByRole('link', { name: 'New event' }).click();

  await fillIn(page, {
    Title: 'Summer rally',
    Starts: '2027-07-03T18:30',
    Venue: 'Piazza Galimberti',
    City: 'Cuneo',
    Seats: '1.200',
    Price: '12,5',
  });
  await field(page, 'Type').selectOption('Rally');
  await field(page, 'Region').selectOption('Piemonte');
  await expect(field(page, 'Ends')).toHaveValue('2027-07-03T20:30');
  await fillIn(page, { Ends: '2027-07-03T17:00' });
  await press(page, 'Review and publish');
  await expect(field(page, 'Ends')).toHaveAccessibleDescription(
    'The end must come after the start.',
  );
  await expect(field(page, 'Ends')).toBeFocused();
  await expectAccessible(page);

  await fillIn(page, { Ends: '2027-07-03T21:00' });
  await press(page, 'Review and publish');
  await expect(preview(page)).toContainText(
    /Summer rally.*3 July.*2 people will get this notice/,
  );
  expect(await stack.query`select id from events`).toEqual([]);

  await loseReplyTo(page, '**/admin/events');
  await press(page, 'Publish');
  await expect(page.getByText('The server did not answer.')).toBeVisible();
  await fillIn(page, { Description: 'Added between the two tries.' });
  await press(page, 'Review and publish');
  await press(page, 'Publish');

  await expect(
    page.getByText('3 Jul 2027, 18:30–21:00', { exact: true }),
  ).toBeVisible();
  await expect(countOf(page, 'Handed to the gateway')).toHaveText('1');
  await expect(countOf(page, 'No device')).toHaveText('1');
  expect((await ok(stack.visitor.get('/events'))).items).toMatchObject([
    {
      starts_at: '2027-07-03T16:30:00.000Z',
      capacity: 1200,
      price_cents: 1250,
      description: 'Added between the two tries.',
    },
  ]);
  await expectAccessible(page);
  await page.goBack();
  await expect(rowWith(page, 'Summer rally')).toContainText(
    '0 of 1,200 booked',
  );
});

test('an editor moves an event, and sees whom the notice reached', async ({
  page,
  stack,
}) => {
  const event = await publishEvent(stack, {
    starts_at: '2027-06-20T16:00:00Z',
  });
  await phoneOf(stack, await holderOf(stack, event));
  await holderOf(stack, event);
  const silent = await holderOf(stack, event, { last_name: 'Silente' });
  await ok(silent.patch('/me', { notif_prefs: { events: false } }));
  await openOfficeAs(page, stack, 'editor', `events/${event.id}/edit`);

  await fillIn(page, { Starts: '2027-06-20T19:00', Seats: '2' });
  await press(page, 'Save');
  await expect(field(page, 'Seats')).toHaveAccessibleDescription(
    '3 seats are already taken.',
  );
  await fillIn(page, { Seats: '' });
  await press(page, 'Save');
  await expect(preview(page)).toContainText(
    /18:00.*19:00.*2 people will get this notice/,
  );
  await press(page, 'Save and notify');

  await expect(page.getByText(/Goes out at 11:0\d/)).toBeVisible();
  await stack.advance(3 * MINUTE);
  for (const outcome of ['Handed to the gateway', 'Topic off', 'No device'])
    await expect(countOf(page, outcome)).toHaveText('1');
  await press(page, 'Who was not reached');
  await expect(rowWith(page, '@')).toHaveText([/Ada Silente/]);
});

test('the second of two editors is told, and keeps what they typed', async ({
  page,
  stack,
}) => {
  const event = await publishEvent(stack);
  await holderOf(stack, event);
  await openOfficeAs(page, stack, 'editor', `events/${event.id}/edit`);
  await fillIn(page, {
    Title: 'My title',
    Description: 'My words',
    Venue: 'My hall',
  });
  await press(page, 'Save');
  await expect(preview(page)).toBeVisible();
  await editEvent(event, {
    title: 'Their title',
    description: 'Their words',
    capacity: 40,
  });

  await press(page, 'Save and notify');
  await expect(
    page.getByText('Someone else changed this while you were editing'),
  ).toBeInViewport();
  await expect(field(page, 'Title')).toHaveValue('My title');
  await expect(field(page, 'Seats')).toHaveValue('40');
  await page
    .getByRole('alert')
    .filter({ hasText: 'Their title' })
    .getByRole('button')
    .click();
  await press(page, 'Save');
  await press(page, 'Save and notify');

  await expect(
    page.getByRole('heading', { name: 'Their title' }),
  ).toBeVisible();
  expect(await ok(stack.visitor.get(`/events/${event.id}`))).toMatchObject({
    description: 'My words',
    venue: 'My hall',
    capacity: 40,
  });
});

test('an editor writes to the holders, then cancels with refunds', async ({
  page,
  stack,
}) => {
  const event = await publishEvent(stack, { price_cents: 2500 });
  const holder = await holderOf(stack, event);
  const payment = await pay(stack, holder, 'ticket', holder.ticket.id);
  await openOfficeAs(page, stack, 'editor', `events/${event.id}`);

  await press(page, 'Write to holders');
  await fillIn(page, { Message: 'Use the <b>north</b> gate.' });
  await expect(preview(page)).toContainText(
    /Use the <b>north<\/b> gate.*1 person will get this notice/,
  );
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await loseReplyTo(page, '**/messages');
  await press(page, 'Send');
  await expect(page.getByText('The server did not answer.')).toBeVisible();
  await press(page, 'Send');
  await expect(page.getByText('Your message is on its way')).toBeVisible();

  await press(page, 'Cancel event');
  await fillIn(page, { Reason: 'The hall is flooded.' });
  await expect(page.getByRole('dialog')).toContainText(
    /Event cancelled.*The hall is flooded.*1 paid ticket will be refunded€25.00/,
  );
  await press(page, 'Cancel event');

  await expect(page.getByRole('article')).toContainText([
    'The hall is flooded.',
    'north',
  ]);
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(page.getByRole('link', { name: 'Edit' })).toBeHidden();
  await stack.catchUp();
  expect((await ok(holder.get(`/payments/${payment.id}`))).status).toBe(
    'refunded',
  );
});

test('an editor scrolls and searches the events, and takes a list of attendees', async ({
  page,
  stack,
}) => {
  const event = await publishEvent(stack, {
    title: 'The last one',
    capacity: 8,
    starts_at: stack.fromNow(20 * DAY),
  });
  for (let n = 0; n < 64; n++)
    await ok(event.editor.post('/admin/events', eventFields(stack)));
  await holderOf(stack, event, { first_name: 'Niccolò', last_name: 'D’Alò' });
  await holderOf(stack, event);
  await openOfficeAs(page, stack, 'editor', 'events');

  await expect(rowWith(page, 'Town meeting')).toHaveCount(30);
  await expect(async () => {
    await page.keyboard.press('End');
    expect(await rowWith(page, 'booked').count()).toBe(65);
  }).toPass({ timeout: 30_000 });
  await page.getByRole('searchbox').fill('last');
  await expect(rowWith(page, 'booked')).toHaveText([
    /The last one.*2 of 8 booked/,
  ]);
  await expectAccessible(page);

  await rowWith(page, 'booked').click();
  await page.getByRole('tab', { name: 'Attendees' }).click();
  await expect(rowWith(page, 'Valid')).toContainText([
    'Niccolò D’Alò',
    'Ada Prova',
  ]);
  expect(await exportedCsv(page)).toMatch(/D’Alò,Niccolò,.*\r\nProva,Ada,/);
  await page.getByRole('searchbox').fill('dalo');
  await expect(rowWith(page, 'Valid')).toHaveText([/Niccolò/]);
});
