import { buffer } from 'node:stream/consumers';
import { loseSignal, openApp, openTab } from '../support/app';
import { expect, expectAccessible, ok, test } from '../support/playwright';
import { tap } from '../support/steps';

const STATUTE = /^Statute of the movement/;

test('a visitor finds the statute under More and downloads it', async ({
  stack,
  page,
}) => {
  const { items } = await ok(stack.visitor.get('/documents'));
  const { file_path } = items.find(({ title }) => STATUTE.test(title));
  await openApp(page);
  await openTab(page, 'More');
  await tap(page, 'Transparency');
  await expect(page.getByRole('heading')).toContainText([
    'Statute',
    'Financial statements',
    'Publications',
  ]);
  await expectAccessible(page);

  const asked = new Promise((resolve) => page.route(file_path, resolve));
  await tap(page, STATUTE);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expectAccessible(page);
  const saved = page.waitForEvent('download');
  await (await asked).continue();

  const download = await saved;
  expect(download.suggestedFilename()).toBe('Statute-of-the-movement.pdf');
  expect(await buffer(await download.createReadStream())).toEqual(
    await ok(stack.visitor.get(file_path)),
  );
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('the list opens after a restart with no signal, and a failed download can be tried again', async ({
  page,
}) => {
  await openApp(page, { path: 'transparency' });
  await expect(page.getByText(STATUTE)).toBeVisible();
  const regainSignal = await loseSignal(page);
  await page.reload();
  await expect(page.getByText(/^Offline · saved/)).toBeVisible();
  await tap(page, STATUTE);
  await expect(page.getByText('We can’t reach the server.')).toBeVisible();

  await regainSignal();
  await Promise.all([page.waitForEvent('download'), tap(page, STATUTE)]);
  await expect(page.getByText('We can’t reach the server.')).toBeHidden();
});
