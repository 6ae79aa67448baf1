import type { Page } from '@playwright/test';
import { text } from 'node:stream/consumers';
import type { TestStack } from './stack';

/** For `test.use` or `newPage`. */
export const DESK = { viewport: { width: 1280, height: 860 } };

/** Starts the back office at a page's path, such as `events/<id>`, signed in with the token. */
export async function openOffice(
  page: Page,
  { token, path = '' }: { token: string; path?: string },
) {
  await page.goto('/health');
  await page.evaluate(
    (value) => localStorage.setItem('arengo.office.token', value),
    token,
  );
  await page.goto(`/office/${path}`);
}

/** The same for a new person with that role, whom it gives back. */
export async function openOfficeAs(
  page: Page,
  stack: TestStack,
  role: string,
  path = '',
) {
  const person = await stack.person({ roles: [role] });
  await openOffice(page, { token: person.token, path });
  return person;
}

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

export const rowWith = (page: Page, hasText: string) =>
  page.getByRole('row').filter({ hasText });

export async function fillIn(
  page: Page,
  valuesByLabel: Record<string, string>,
) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await field(page, label).fill(value);
}

export const field = (page: Page, label: string) =>
  page
    .getByLabel(new RegExp(`^${label}( \\(.*\\))?$`))
    .and(page.locator('input, textarea, select'));

export async function exportedCsv(page: Page) {
  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  return text(await (await download).createReadStream());
}

/** The server acts on the next such call, but its reply never arrives. */
export const loseReplyTo = (page: Page, path: string) =>
  page.route(
    path,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
