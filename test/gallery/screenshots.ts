import { ROOT, ensureWebBuilds } from '@arengo/dev/webBuilds';
import { PHONE, ensureChromium, launchOptions } from '@arengo/test/chromium';
import globalSetup from '@arengo/test/globalSetup';
import { startTestStack } from '@arengo/test/stack';
import { chromium, type Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { readmePicture } from './readmePicture';
import { setScene } from './scene';
import { SMALL_ITALIAN_PHONE, viewerOn } from './viewer';
import { VIEWS, VIEW_NAMES, screenOf, type State } from './views';

const FOLDER = path.join(ROOT, '.cache/screenshots');
const README_PICTURE = path.join(ROOT, 'docs/pictures/app.png');

const asked = process.argv.slice(2);
const unknown = asked.filter((name) => name !== 'readme' && !VIEWS[name]);
if (unknown.length > 0) {
  console.error(
    `Unknown: ${unknown.join(', ')}. Choose from readme, ${Object.keys(VIEWS).join(', ')}.`,
  );
  process.exit(1);
}
const chosen = VIEW_NAMES.filter(
  (name) =>
    asked.length === 0 ||
    asked.includes(name) ||
    asked.includes(screenOf(name)),
);

ensureChromium();
ensureWebBuilds();
const stopPostgres = await globalSetup();
const stack = await startTestStack({ demoContent: true });
const browser = await chromium.launch(launchOptions());
const newPhone = (options = {}) =>
  browser.newPage({
    ...PHONE,
    timezoneId: stack.context.settings.TIME_ZONE,
    baseURL: stack.url,
    ...options,
  });

/** False if there was nothing more to see. */
const scrollToEnd = (page: Page) =>
  page.locator('div:visible').evaluateAll((boxes) => {
    const box = boxes.findLast(
      (one) => getComputedStyle(one).overflowY === 'auto',
    );
    const before = box?.scrollTop;
    if (box) box.scrollTop = box.scrollHeight;
    return box?.scrollTop - before > 40;
  });

try {
  const scene = await setScene(stack);

  async function photograph(label: string, state: State, phone?) {
    const page = await newPhone(phone);
    page.setDefaultTimeout(15_000);
    const show = await viewerOn(page, scene);
    const save = (name: string) =>
      page.screenshot({ path: path.join(FOLDER, `${name}.png`) });
    for (const name of chosen) {
      const view = VIEWS[name];
      const [, , states] = view;
      if (state !== 'full' && !states?.includes(state)) continue;
      await show(view, state).catch((error) => {
        console.error(`${name}, ${label}: ${error.message}`);
        process.exitCode = 1;
      });
      await save(`${name}-${label}`);
      if (phone && (await scrollToEnd(page)))
        await save(`${name}-${label}-end`);
    }
    await page.close();
  }

  async function photographOtherStates() {
    for (const state of ['empty', 'offline', 'error', 'loading'] as const)
      await photograph(state, state);
  }

  if (chosen.length > 0) {
    await Promise.all([
      photograph('full', 'full'),
      photograph('italian', 'full', SMALL_ITALIAN_PHONE),
      photographOtherStates(),
    ]);
    console.log(`The pictures are in ${FOLDER}`);
  }
  if (asked.includes('readme')) {
    const page = await newPhone({ deviceScaleFactor: 2 });
    await writeFile(README_PICTURE, await readmePicture(page, stack, scene));
    console.log(`Wrote ${README_PICTURE}`);
  }
} finally {
  await browser.close();
  await stack.stop();
  await stopPostgres?.();
}
