import { MINUTE } from '@arengo/contract/time';
import { registered } from '@arengo/test/accounts';
import {
  loseSignal,
  openApp,
  openListeningApp,
  openTab,
} from '@arengo/test/app';
import { book, callOff, holderOf, publishEvent } from '@arengo/test/events';
import { DESK, fillIn, openOfficeAs, press } from '@arengo/test/office';
import { expect, expectAccessible, ok, test } from '@arengo/test/playwright';
import { button, entryCode, shown, signIn, tap } from '@arengo/test/steps';

test.use({ stackOptions: { demoContent: false, now: '2027-03-04T08:00:00Z' } });

const SATURDAY_EVENING = { starts_at: '2027-03-13T17:00:00.000Z' };
const toast = (page) => page.getByRole('alert');
const toggle = (page, name) => page.getByRole('switch', { name });

test('an editor moves an event, and the holder’s open app shows old and new without asking', async ({
  stack,
  page,
  newPage,
}) => {
  const event = await publishEvent(stack, SATURDAY_EVENING);
  const { token } = await holderOf(stack, event);
  await stack.catchUp();
  await openListeningApp(page, { token, path: `events/${event.id}` });
  await expect(shown(page, 'You have a seat')).toBeVisible();

  const office = await newPage(DESK);
  await openOfficeAs(office, stack, 'editor', `events/${event.id}/edit`);
  await fillIn(office, { Starts: '2027-03-13T19:00', Venue: 'Sala Blu' });
  await press(office, 'Save');
  await press(office, 'Save and notify');
  await expect(office.getByText(/Goes out at/)).toBeVisible();

  // Until the toast shows no request gets through, so no poll or reload can have brought it.
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.route('**', (route) => held.then(() => route.continue()));
  await stack.advance(2 * MINUTE);
  await expect(toast(page)).toContainText(
    '18:00–20:00 → 19:00–21:00. Sala Verde, Torino → Sala Blu, Torino.',
  );
  letThrough();

  await expect(shown(page, 'Was: Sala Verde, Torino')).toBeVisible();
  await expect(shown(page, /^Now: .*19:00/)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Notifications, 2 unread');
  await expect(shown(page, '18:00–20:00')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expectAccessible(page);
});

test('a reminder opens the ticket, and the inbox keeps its marks and reads offline', async ({
  stack,
  page,
}) => {
  const holder = await holderOf(
    stack,
    await publishEvent(stack, SATURDAY_EVENING),
  );
  const dinner = await publishEvent(stack, { title: 'Spring dinner' });
  await book(holder, dinner);
  await stack.catchUp();
  await callOff(dinner, 'The hall is flooded.');
  await stack.catchUp();
  await openListeningApp(page, { token: holder.token });

  await stack.moveClock('2027-03-12T17:00:00Z');
  await toast(page).getByText('Reminder').click();
  await expect(entryCode(page)).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Notifications, 3 unread');
  await expect(button(page, /^Unread/)).toHaveCount(3);
  await tap(page, 'Mark all as read');
  await expect(button(page, /^Unread/)).toHaveCount(0);

  await loseSignal(page);
  await page.reload();
  await expect(
    button(page, /^Event cancelled.*The hall is flooded/),
  ).toBeVisible();
  await expect(shown(page, 'Offline')).toBeVisible();
});

test('a holder silences only new events, follows a region, and gets a test', async ({
  stack,
  page,
}) => {
  const holder = await holderOf(stack, await publishEvent(stack));
  await stack.catchUp();
  await openListeningApp(page, { token: holder.token, path: 'settings' });
  await tap(page, /^Notifications/);
  await expect(toggle(page, /^Events/)).toBeChecked();
  await expectAccessible(page);

  await toggle(page, /^Events/).click();
  await expect(
    shown(page, 'You have a ticket for “Town meeting”'),
  ).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Silence only new events');
  await tap(page, /No region/);
  await page.getByRole('checkbox', { name: 'Lazio' }).click();
  await tap(page, 'Save');
  await expect(button(page, /^New events in.*Lazio/)).toBeVisible();

  await tap(page, 'Send me a test');
  await expect(toast(page)).toContainText('Notifications are working');
  for (const region of ['Piemonte', 'Lazio'])
    await publishEvent(stack, { region, announce: true });
  await expect(toast(page)).toContainText('New in Lazio');
  const { items } = await ok(holder.get('/me/notifications'));
  expect(items.map(({ kind }) => kind)).toEqual([
    'event_new',
    'test',
    'ticket_booked',
  ]);
});

test('permission is explained at the first booking, and a refusal leaves a banner in Settings', async ({
  stack,
  page,
}) => {
  // A browser with no window can't show the question.
  await page.addInitScript(() => {
    window.Notification = {
      permission: 'default',
      requestPermission: async () => (Notification.permission = 'denied'),
    };
  });
  const event = await publishEvent(stack);
  await openApp(page, {
    token: (await stack.person()).token,
    path: `events/${event.id}`,
  });
  await tap(page, 'Book');
  await expect(shown(page, /hear if it moves or is cancelled/)).toBeVisible();
  await expect(entryCode(page)).toBeInViewport({ ratio: 1 });
  expect(await page.evaluate(() => Notification.permission)).toBe('default');
  await expectAccessible(page);

  await tap(page, 'Turn on notifications');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await openTab(page, 'More');
  await tap(page, 'Settings');
  await expect(
    shown(page, 'Notifications are off on this phone'),
  ).toBeVisible();
});

test('after A signs out and B signs in, only B’s notices arrive', async ({
  stack,
  page,
}) => {
  const event = await publishEvent(stack, { title: 'For A alone' });
  const a = await holderOf(stack, event);
  const b = await registered(stack);
  await openApp(page, { token: a.token, path: 'more' });
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  await tap(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await tap(page, 'Sign in');
  await signIn(page, b.username, b.password);
  await tap(page, 'Notifications');
  await expect(shown(page, 'Nothing here yet')).toBeVisible();

  await callOff(event);
  await stack.catchUp();
  await ok(b.post('/me/notifications/test'));
  await expect(button(page, /^Unread/)).toHaveText([
    /Notifications are working/,
  ]);
  await expect(page.getByText(/For A alone/)).toHaveCount(0);
});
