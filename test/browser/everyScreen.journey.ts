import { ROOT } from '@arengo/dev/webBuilds';
import { expect, expectAccessible, test } from '@arengo/test/playwright';
import type { Page } from '@playwright/test';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { setScene } from '../gallery/scene';
import { SMALL_ITALIAN_PHONE, viewerOn } from '../gallery/viewer';
import { VIEWS, VIEW_NAMES, screenOf } from '../gallery/views';

const AREAS = path.join(ROOT, 'mobile/src/navigations/areas');
const DECLARED_NAME = /\w+(?=: \{\s*component:)|(?<=tabs: \{\s*)\w+/g;

const SCREENS = VIEW_NAMES.filter((name) => name === screenOf(name));

/** Texts and controls that cross a side of the phone, outside any strip that scrolls sideways. */
const overflowing = (page: Page) =>
  page
    .locator('[dir=auto]:visible, [role=button]:visible, input:visible')
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          for (let box: Element = element; box; box = box.parentElement)
            if (
              box.ariaHidden === 'true' ||
              getComputedStyle(box).overflowX === 'auto'
            )
              return false;
          const { left, right } = element.getBoundingClientRect();
          return left < -1 || right > innerWidth + 1;
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    );

test('the gallery has every screen that the app declares', () => {
  const declared = readdirSync(AREAS).flatMap(
    (file) =>
      readFileSync(path.join(AREAS, file), 'utf8').match(DECLARED_NAME) ?? [],
  );
  expect(SCREENS.toSorted()).toEqual(declared.toSorted());
});

test('every screen is accessible and fits a small phone in Italian', async ({
  stack,
  newPage,
}) => {
  test.slow();
  const page = await newPage(SMALL_ITALIAN_PHONE);
  const show = await viewerOn(page, await setScene(stack));
  for (const name of SCREENS)
    await test.step(name, async () => {
      await show(VIEWS[name]);
      expect.soft(await overflowing(page), `${name} overflows`).toEqual([]);
      await expect.soft(expectAccessible(page), name).resolves.toBeUndefined();
    });
});
