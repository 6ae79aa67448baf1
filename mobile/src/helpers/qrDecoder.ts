/** Phones have a decoder built in. */
export function prepareQrDecoder(): void {}
