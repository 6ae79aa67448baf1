import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tap = (page: Page, name: string | RegExp) =>
  button(page, name).click();

/** Text on the top screen. The screens under it are still in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const entryCode = (page: Page) =>
  page.getByRole('img', { name: 'Entry QR code' });

/** From the Payment screen, through the bank's own page. */
export async function payAtBank(page: Page, amount: string) {
  const [bank] = await Promise.all([
    page.waitForEvent('popup'),
    tap(page, `Pay ${amount}`),
  ]);
  await Promise.all([
    bank.waitForEvent('close'),
    button(bank, `Pay ${amount}`).click({ noWaitAfter: true }),
  ]);
}

/** Types each value into the field with that label. */
export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values))
    await page.getByRole('textbox', { name, exact: true }).fill(value);
}

/** From Welcome. */
export async function signIn(page: Page, login: string, password: string) {
  await tap(page, 'Email and password');
  await fillIn(page, { 'Email or username': login, Password: password });
  await tap(page, 'Sign in');
}
