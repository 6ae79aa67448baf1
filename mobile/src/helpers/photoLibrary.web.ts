export { browseForPicture as choosePhoto } from './browseForPicture';

export function discardCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function forgetPictures(): void {}
