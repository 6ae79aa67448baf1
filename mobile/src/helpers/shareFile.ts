import { fileNameOf } from '@arengo/contract/core';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES, type Download, type SharedFile } from './SharedFile';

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

/** Hands a file to the system's sheet, from which other apps open, save or send it. */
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
  await shareAsync(file.uri, {
    mimeType: FILE_TYPES[type],
    dialogTitle: title,
  });
}

/** Shared files outlast the sheet, since on Android the chosen app reads them after it closes. */
export function forgetSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
