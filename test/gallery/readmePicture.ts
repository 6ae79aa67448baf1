import { MINUTE, after } from '@arengo/contract/time';
import type { TestStack } from '@arengo/test/stack';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Scene } from './scene';
import { viewerOn } from './viewer';
import { VIEWS, type View } from './views';

const ADMITTED: View = ['staff', 'door/:assembly', [], [{ scan: 'ticket' }]];

const STRIP = `<style>
  body { margin: 0 }
  main { display: flex; gap: 32px; width: max-content; padding: 44px; background: #eeebff }
  div { position: relative; overflow: hidden; border: 7px solid #17142b; border-radius: 52px; background: #17142b }
  div::after { content: ''; position: absolute; inset: 11px 145px auto; height: 27px; border-radius: 14px; background: #000 }
  img { display: block; width: 390px }
</style>`;

/** Five phones in a row, from the news to the door. */
export async function readmePicture(
  page: Page,
  stack: TestStack,
  scene: Scene,
) {
  const show = await viewerOn(page, scene);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 44, bottom: 18 },
  });

  let phones = '';
  async function add(view: View) {
    await show(view);
    const png = await page.screenshot();
    phones += `<div><img src="data:image/png;base64,${png.toString('base64')}"></div>`;
  }
  for (const name of ['Home', 'EventDetail', 'Card', 'Ticket'])
    await add(VIEWS[name]);
  await stack.moveClock(after(scene.records.assembly.starts_at, -18 * MINUTE));
  await add(ADMITTED);

  await page.goto('about:blank');
  await page.setContent(`${STRIP}<main>${phones}</main>`);
  return sharp(await page.locator('main').screenshot())
    .png({ palette: true, effort: 10, compressionLevel: 9, dither: 0.6 })
    .toBuffer();
}
