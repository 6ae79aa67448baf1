import { problems } from '@arengo/contract/core';
import { openApp } from '@arengo/test/app';
import { installCamera } from '@arengo/test/camera';
import { expect, type Page, type Route } from '@playwright/test';
import { createRequire } from 'node:module';
import type { Scene } from './scene';
import type { State, Step, View } from './views';

// The mobile workspace is CommonJS, and Playwright's ESM loader can't import its named exports.
const require = createRequire(import.meta.url);
const { en } = require('../../mobile/src/i18n/en');
const { it } = require('../../mobile/src/i18n/it');

export const SMALL_ITALIAN_PHONE = {
  viewport: { width: 320, height: 640 },
  locale: 'it-IT',
};

/** Longer than any of the app's animations. */
const QUIET = 350;

const { server_fault: fault } = problems;
const ANSWERS: Partial<Record<State, (route: Route) => unknown>> = {
  loading: () => {},
  error: (route) =>
    route.fulfill({
      status: fault.status,
      json: { code: fault.code, message: fault.en },
    }),
  async empty(route) {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({
      response,
      json: body?.items ? { ...body, items: [], next_cursor: null } : body,
    });
  },
};

const isContent = (url: URL) => !/^\/(app\/|health$|me$)/.test(url.pathname);

/** Gives the function that brings up a view on this page. */
export async function viewerOn(page: Page, { people, records }: Scene) {
  const camera = await installCamera(page);
  const locale = await page.evaluate(() => navigator.language);
  const texts = locale.startsWith('it') ? it : en;
  const skeleton = page
    .getByRole('progressbar', { name: texts.common.loading })
    .first();

  let lastTraffic = 0;
  page.on('request', () => (lastTraffic = Date.now()));
  page.on('requestfinished', () => (lastTraffic = Date.now()));
  async function settle() {
    do {
      await page.waitForTimeout(QUIET);
      await expect(skeleton).toBeHidden({ timeout: 20_000 });
    } while (Date.now() - lastTraffic < QUIET);
  }

  async function take(step: Step) {
    if (typeof step === 'string') {
      const text = step.split('.').reduce((part, key) => part[key], texts);
      const name = new RegExp(`^${String(text).split('{{')[0]}`);
      await page
        .getByRole('button', { name })
        .or(page.getByRole('tab', { name }))
        .or(page.getByRole('switch', { name }))
        .first()
        .click();
    } else if ('type' in step) {
      await page.locator('input:visible').first().fill(step.type);
    } else {
      await camera.showCode(records[step.scan].qr_token);
      await page.getByTestId(/^verdict/).waitFor();
      await camera.lookAway();
    }
  }

  async function launch(who: string, path: string, state: State) {
    await page.goto('/health');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.evaluate(() => localStorage.clear());
    if (ANSWERS[state]) await page.route(isContent, ANSWERS[state]);
    await openApp(page, { token: people[who]?.token, path });
    await page
      .locator('[role=button], [role=tab]')
      .last()
      .waitFor({ state: 'attached' });
  }

  async function follow(path: string) {
    await page.keyboard.press('Escape');
    await page.evaluate((address) => {
      history.replaceState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/app/${path}`);
  }

  /** A launch is slow, so the app runs on until something is typed, scanned or answered for it. */
  let runningFor: string;

  return async ([who, pattern, , steps = []]: View, state: State = 'full') => {
    const path = pattern.replace(/:(\w+)/, (_, name) => records[name].id);
    await page.context().setOffline(false);
    await (runningFor === who ? follow(path) : launch(who, path, state));
    const leavesNoTrace =
      !ANSWERS[state] && steps.every((step) => typeof step === 'string');
    runningFor = leavesNoTrace ? who : undefined;
    if (state === 'loading') return skeleton.waitFor();

    await settle();
    // An address that the app doesn't know, or that this person may not open, leads elsewhere.
    expect(page.url()).toContain(`/app/${path}`);
    for (const step of steps) await take(step).then(settle);
    if (state === 'offline') await page.context().setOffline(true).then(settle);
  };
}
