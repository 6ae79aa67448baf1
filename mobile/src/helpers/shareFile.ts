import { fileNameOf } from '@arengo/contract/core';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { FILE_TYPES, type Download, type SharedFile } from './SharedFile';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

async function download(
  { url, onProgress, ...options }: Download,
  file: File,
): Promise<void> {
  await File.downloadFileAsync(url, file, {
    ...options,
    idempotent: true,
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
  });
}

/** False if no app on the phone can show that type. */
function viewOnAndroid(file: File, type: string): Promise<boolean> {
  return startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).then(
    () => true,
    () => false,
  );
}

/** Hands a file to the system, for another app to open, save or send. */
export async function shareFile({
  title,
  type,
  content,
}: SharedFile): Promise<void> {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, fileNameOf(title, type));
  if (typeof content === 'string') file.write(content);
  else await download(content, file);

  const mimeType = FILE_TYPES[type];
  // Android's share sheet lists no viewers or calendars. An export is for keeping, so it does go there.
  const needsViewer = Platform.OS === 'android' && type !== 'json';
  if (needsViewer && (await viewOnAndroid(file, mimeType))) return;
  await shareAsync(file.uri, { mimeType, dialogTitle: title });
}

/** Shared files outlast the sheet, since on Android the chosen app reads them after it closes. */
export function forgetSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
