import { MINUTE } from '@arengo/contract/time';
import { registered } from '@arengo/test/accounts';
import { loseSignal, openApp, openTab } from '@arengo/test/app';
import {
  book,
  callOff,
  editEvent,
  holderOf,
  publishEvent,
  twoHoursFrom,
} from '@arengo/test/events';
import { join } from '@arengo/test/payments';
import { expect, expectAccessible, ok, test } from '@arengo/test/playwright';
import {
  button,
  entryCode,
  payAtBank,
  shown,
  signIn,
  tap,
} from '@arengo/test/steps';
import { readFile } from 'node:fs/promises';

test.use({ stackOptions: { demoContent: false, now: '2027-03-04T08:00:00Z' } });

test('the only seat goes to the first; the second sees Event full, waits, and gets it when it is given back', async ({
  stack,
  page,
  newPage,
}) => {
  const event = await publishEvent(stack, { capacity: 1 });
  const path = `events/${event.id}`;
  const second = await stack.person();
  const secondPhone = await newPage();
  await openApp(secondPhone, { token: second.token, path });
  await expect(shown(secondPhone, '1 seat left')).toBeVisible();

  await openApp(page, { token: (await stack.person()).token, path });
  await tap(page, 'Book');
  await expect(entryCode(page)).toBeVisible();
  await expect(shown(page, 'Valid')).toBeVisible();
  await expectAccessible(page);

  await tap(secondPhone, 'Book');
  await expect(shown(secondPhone, 'Event full').first()).toBeVisible();
  await tap(secondPhone, 'Tell me when a seat is free');
  await expect(button(secondPhone, 'Stop waiting for a seat')).toBeVisible();
  await expectAccessible(secondPhone);

  await tap(page, 'Cancel ticket');
  await tap(page, 'Yes, cancel it');
  await expect(shown(page, 'Ticket cancelled')).toBeVisible();
  await stack.catchUp();
  expect((await ok(second.get('/me/notifications'))).items).toMatchObject([
    { kind: 'seat_available' },
  ]);
  await secondPhone.reload();
  await tap(secondPhone, 'Book');
  await expect(entryCode(secondPhone)).toBeVisible();
});

test('the ticket and the card, never opened before, show in airplane mode and after a restart', async ({
  stack,
  page,
}) => {
  const member = await stack.person();
  await join(stack, member);
  await book(member, await publishEvent(stack));
  const cardLoaded = page.waitForResponse('**/me/card');
  await openApp(page, { token: member.token });
  await (await cardLoaded).finished();
  await expect(button(page, /Your next event/)).toBeVisible();

  async function expectBothCodes() {
    await openTab(page, 'Card');
    await expect(
      page.getByRole('img', { name: /membership card/ }),
    ).toBeVisible();
    await expect(shown(page, /^Offline · saved today/)).toBeVisible();
    await openTab(page, 'Events');
    await openTab(page, 'My tickets');
    await tap(page, /Town meeting.*Valid/);
    await expect(entryCode(page)).toBeInViewport({ ratio: 1 });
    await expect(shown(page, /^Offline · saved today/)).toBeVisible();
    await expect(button(page, 'Cancel ticket')).toBeDisabled();
  }

  await page.context().setOffline(true);
  await expectBothCodes();

  const reconnect = await loseSignal(page);
  await page.context().setOffline(false);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/app/');
  await expectBothCodes();
  await expectAccessible(page);

  await reconnect();
  await expect(button(page, 'Cancel ticket')).toBeEnabled();
});

test('a paid seat is held, runs out, is booked again and paid, then cancelled and refunded', async ({
  stack,
  page,
}) => {
  const event = await publishEvent(stack, { price_cents: 2500, capacity: 1 });
  const person = await stack.person();
  await openApp(page, { token: person.token, path: `events/${event.id}` });
  await tap(page, 'Book');
  await expect(button(page, 'Pay €25.00')).toBeVisible();

  await page.goto('/app/events?view=tickets');
  await tap(page, /Awaiting payment/);
  await expect(page.getByRole('timer')).toHaveText(/Seat held for 1\d:\d\d/);
  await expect(entryCode(page)).toBeHidden();
  await expectAccessible(page);
  await stack.advance(16 * MINUTE);
  await expect(shown(page, 'Time ran out')).toBeVisible();

  await tap(page, 'Book again');
  await tap(page, 'Book');
  await payAtBank(page, '€25.00');
  await expect(entryCode(page)).toBeVisible();

  await tap(page, 'Cancel ticket');
  await expect(shown(page, 'You get €25.00 back')).toBeVisible();
  await tap(page, 'Yes, cancel it');
  await expect(shown(page, 'Ticket cancelled')).toBeVisible();
  await stack.catchUp();
  await expect(shown(page, '€25.00 has been refunded.')).toBeVisible();
  expect((await ok(person.get(`/events/${event.id}`))).seats_left).toBe(1);
});

test('a visitor filters the list, signs in to book, and finds the event and the filters as they were', async ({
  stack,
  page,
}) => {
  await publishEvent(stack);
  await publishEvent(stack, { title: 'Rally in Torino', type: 'rally' });
  await publishEvent(stack, {
    title: 'Rally in Aosta',
    type: 'rally',
    region: "Valle d'Aosta",
  });
  const { email, password } = await registered(stack);
  const cards = button(page, /Town meeting|Rally in/);

  await openApp(page, { path: 'events' });
  await expect(cards).toHaveCount(3);
  await expectAccessible(page);
  await tap(page, 'Type: All types');
  await tap(page, 'Rally');
  await expect(cards).toHaveCount(2);
  await tap(page, 'Region: All regions');
  await tap(page, "Valle d'Aosta");
  await expect(cards).toHaveText([/Rally in Aosta/]);

  await cards.click();
  await tap(page, 'Book');
  await signIn(page, email, password);
  await tap(page, 'Book');
  await expect(entryCode(page)).toBeVisible();

  await tap(page, 'Back');
  await expect(button(page, 'Show ticket')).toBeVisible();
  await tap(page, 'Back');
  await expect(cards).toHaveText([/Rally in Aosta.*Booked/]);
});

test('a holder chooses reminders, saves the date, and sees the event move and then be cancelled', async ({
  stack,
  page,
}) => {
  const event = await publishEvent(stack, {
    starts_at: '2027-03-13T09:00:00Z',
  });
  const holder = await holderOf(stack, event);
  await openApp(page, { token: holder.token, path: `events/${event.id}` });
  await tap(page, /^Remind me/);
  await page.getByRole('checkbox', { name: /Sat 6 March, 10:00/ }).click();
  await page.getByRole('checkbox', { name: /2 hours before/ }).click();
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(shown(page, 'A week before, the evening before')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Add to calendar'),
  ]);
  expect(download.suggestedFilename()).toBe('Town-meeting.ics');
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'DTSTART:20270313T090000Z',
  );

  await ok(holder.patch('/me', { notif_prefs: { events: false } }));
  await editEvent(event, twoHoursFrom('2027-03-14T14:00:00Z'));
  await tap(page, 'Show ticket');
  await expect(shown(page, 'Was: Sat 13 March, 10:00–12:00')).toBeVisible();
  await expect(shown(page, 'Now: Sun 14 March, 15:00–17:00')).toBeVisible();

  await callOff(event, 'The hall is flooded.');
  await expect(shown(page, 'The hall is flooded.')).toBeVisible();
  await expect(entryCode(page)).toBeHidden();
  await tap(page, 'Back');
  await expect(button(page, 'See other events')).toBeVisible();
});
