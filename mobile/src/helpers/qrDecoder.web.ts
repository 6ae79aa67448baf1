import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => Asset.fromModule(decoder).uri };

/** Loads the decoder from our own build, where expo-camera would ask a CDN. */
export function prepareQrDecoder(): void {
  prepareZXingModule({ overrides });
}
