import { Directory, File, Paths } from 'expo-file-system';
import { NativeModules } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { browseForPicture } from './browseForPicture';

/** Opens the system's picker, which shares only the photo chosen. Gives the address of a copy. */
export async function choosePhoto(): Promise<string | undefined> {
  // Expo Go lacks the module.
  if (!NativeModules.ImagePicker) return browseForPicture();
  const { assets, errorCode } = await launchImageLibrary({
    mediaType: 'photo',
  });
  if (errorCode) throw new Error(errorCode);
  return assets?.[0]?.uri;
}

export function discardCopy(uri: string): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}

/** Those picked, and those shown: Android keeps these in `image_cache` even when told `no-store`. */
export function forgetPictures(): void {
  for (const name of ['ImageManipulator', 'DocumentPicker', 'image_cache']) {
    const copies = new Directory(Paths.cache, name);
    if (copies.exists) copies.delete();
  }
}
