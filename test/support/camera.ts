import type { Page } from '@playwright/test';
import QRCode from 'qrcode';

// As text, since tsx wraps named functions in a helper that the page lacks.
const CANVAS_CAMERA = `
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 900 });
    const pen = canvas.getContext('2d');
    const stream = canvas.captureStream();
    const frames = setInterval(() => {
      if (!stream.active) return clearInterval(frames);
      pen.fillStyle = '#33333b';
      pen.fillRect(0, 0, canvas.width, canvas.height);
      const picture = window.beforeTheCamera;
      if (picture) pen.drawImage(picture, (canvas.width - picture.width) / 2, (canvas.height - picture.height) / 3);
    }, 100);
    return stream;
  };`;

/** Gives the page a camera that sees whatever it is shown. Call it before the app opens. */
export async function installCamera(page: Page) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(`if (navigator.mediaDevices) { ${CANVAS_CAMERA} }`);

  const show = (png: Buffer) =>
    page.evaluate(async (base64) => {
      const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
      window['beforeTheCamera'] = await createImageBitmap(new Blob([bytes]));
    }, png.toString('base64'));

  return {
    /** A picture, such as the screenshot of another phone. It stays in view until the next. */
    show,
    showCode: async (text: string) =>
      show(await QRCode.toBuffer(text, { width: 240 })),
    lookAway: () => page.evaluate(() => void delete window['beforeTheCamera']),
  };
}
