import { getDocumentAsync } from 'expo-document-picker';

/** Chooses a picture among the device's files. Gives the address of a copy. */
export async function browseForPicture(): Promise<string | undefined> {
  const { assets } = await getDocumentAsync({ type: 'image/*', base64: false });
  return assets?.[0]?.uri;
}
