import { fileNameOf } from '@arengo/contract/core';
import axios from 'axios';
import { FILE_TYPES, type Download, type SharedFile } from './SharedFile';

const addresses: string[] = [];

async function download({
  url,
  onProgress,
  ...options
}: Download): Promise<Blob> {
  const reply = await axios.get<Blob>(url, {
    ...options,
    responseType: 'blob',
    onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return reply.data;
}

/** A browser saves the file, and offers to open it from there. */
export async function shareFile({
  title,
  type,
  content,
}: SharedFile): Promise<void> {
  const body = typeof content === 'string' ? content : await download(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([body], { type: FILE_TYPES[type] }));
  link.download = fileNameOf(title, type);
  addresses.push(link.href);
  link.click();
}

export function forgetSharedFiles(): void {
  for (const address of addresses.splice(0)) URL.revokeObjectURL(address);
}
