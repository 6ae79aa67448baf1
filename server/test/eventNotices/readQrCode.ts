import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left to itself, the decoder would be fetched from the internet.
const decoder = createRequire(import.meta.url).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
prepareZXingModule({ overrides: { wasmBinary: readFileSync(decoder).buffer } });

export async function readQrCode(picture: Buffer) {
  const [code] = await readBarcodes(picture);
  return code?.text;
}
