import { loseSignal, openApp, openTab } from '@arengo/test/app';
import { installCamera } from '@arengo/test/camera';
import { openDoors } from '@arengo/test/door';
import { holderOf } from '@arengo/test/events';
import { expect, expectAccessible, test } from '@arengo/test/playwright';

const tap = (page, name) => page.getByRole('button', { name }).click();

test('a volunteer scans the Ticket screen of another phone: green, then red', async ({
  stack,
  page,
  newPage,
}) => {
  const doors = await openDoors(stack);
  const giulia = await holderOf(stack, doors.event, {
    first_name: 'Giulia',
    last_name: 'Ferraro',
  });
  const herPhone = await newPage();
  await openApp(herPhone, {
    token: giulia.token,
    path: `tickets/${giulia.ticket.id}`,
  });
  await expect(
    herPhone.getByRole('img', { name: 'Entry QR code' }),
  ).toBeVisible();
  const herScreen = await herPhone.screenshot();

  const camera = await installCamera(page);
  await openApp(page, { token: doors.marco.token });
  await openTab(page, 'More');
  await tap(page, 'Staff scanner');
  await tap(page, /Town meeting/);
  await expect(page.getByText('0 of 1 checked in')).toBeVisible();
  await expectAccessible(page);

  await camera.showCode('https://example.org/menu');
  await expect(page.getByText('Not an Arengo code')).toBeVisible();

  await camera.show(herScreen);
  await expect(page.getByTestId('verdict-green')).toContainText(
    /Giulia Ferraro.*Checked in at \d\d:\d\d/,
  );
  // Green clears by itself, and the ticket that is still in view is left alone.
  await expect(page.getByText(/^Just scanned/)).toBeVisible();
  await expect(page.getByText('1 of 1 checked in')).toBeVisible();
  await expect
    .poll(() => stack.query`select result from scans`)
    .toEqual([{ result: 'admitted' }]);
  expect((await doors.stored(giulia.ticket)).status).toBe('checked_in');

  await camera.lookAway();
  await expect(page.getByText(/^Point at a ticket/)).toBeVisible();
  await camera.show(herScreen);
  await expect(page.getByTestId('verdict-red')).toContainText(
    /Already checked in at \d\d:\d\d.*Giulia Ferraro.*Scanned by Marco/,
  );
  await expectAccessible(page);
});

test('two offline doors admit one ticket: one check-in stands, and one conflict names both', async ({
  stack,
  newPage,
}) => {
  const doors = await openDoors(stack);
  const ticket = await doors.ticket();

  async function admitOffline({ token }) {
    const page = await newPage();
    const camera = await installCamera(page);
    await openApp(page, { token, path: `door/${doors.event.id}` });
    await expect(page.getByText('List updated just now')).toBeVisible();
    const reconnect = await loseSignal(page);
    await camera.showCode(ticket.qr_token);
    await expect(page.getByTestId('verdict-green')).toContainText(
      /Giulia Ferraro.*Offline/,
    );
    await camera.lookAway();
    return { page, camera, reconnect };
  }
  const marco = await admitOffline(doors.marco);
  const sara = await admitOffline(doors.sara);

  await sara.page.reload();
  await expect(sara.page.getByText('1 to sync')).toBeVisible();
  expect((await doors.stored(ticket)).status).toBe('valid');

  for (const { page, reconnect } of [marco, sara]) {
    await reconnect();
    await expect(page.getByText('1 to sync')).toBeHidden();
  }
  expect(await doors.stored(ticket)).toMatchObject({
    status: 'checked_in',
    checked_in_by: doors.marco.user.id,
  });
  await expect(sara.page.getByText('1 of 1 checked in')).toBeVisible();

  await tap(marco.page, '1 conflict');
  for (const text of [
    'Giulia Ferraro',
    'Used twice',
    /^Marco R\. · /,
    /^Sara M\. · /,
  ])
    await expect(marco.page.getByText(text)).toBeVisible();
  await expectAccessible(marco.page);
});

test('with no camera and no signal, a name is checked in, undone and checked in again', async ({
  stack,
  page,
}) => {
  const doors = await openDoors(stack);
  const ticket = await doors.ticket({
    first_name: 'Niccolò',
    last_name: 'D’Alò',
  });
  await page.context().grantPermissions([]);
  await openApp(page, {
    token: doors.marco.token,
    path: `door/${doors.event.id}`,
  });
  await expect(page.getByText('The scanner needs the camera')).toBeVisible();
  await expect(page.getByText('List updated just now')).toBeVisible();

  async function checkInByName() {
    await tap(page, 'Find by name');
    await page.getByLabel('Name or ticket reference').fill('niccolo dalo');
    await tap(page, 'Check in');
    await expect(page.getByText('1 of 1 checked in')).toBeVisible();
  }
  await checkInByName();
  const reconnect = await loseSignal(page);
  await tap(page, 'Recent scans');
  await tap(page, 'Undo');
  await tap(page, 'Undo check-in');
  await tap(page, 'Back');
  await expect(page.getByText('0 of 1 checked in')).toBeVisible();
  await checkInByName();

  await reconnect();
  await expect(page.getByText(/to sync/)).toBeHidden();
  expect(
    await stack.query`select result, undone_at is not null as undone from scans order by undone`,
  ).toEqual([
    { result: 'admitted', undone: false },
    { result: 'admitted', undone: true },
  ]);
  expect((await doors.stored(ticket)).status).toBe('checked_in');
});
