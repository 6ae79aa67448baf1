import {
  fileTooLarge,
  fileTypeRefused,
  type UploadRules,
} from '@arengo/contract/core';
import { getDocumentAsync } from 'expo-document-picker';
import { problemError } from '../api/apiError';
import type { LocalFile } from '../services/HttpTransport';
import { discardCopy } from './photoLibrary';
import { convertToJpeg } from './pickPicture';

/**
 * Lets the person choose a PDF or a picture among their files. A picture that
 * is too large, or in another format such as HEIC, becomes a JPEG. Null if they cancel.
 */
export async function pickDocument(
  rules: UploadRules,
): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'image/*'],
    base64: false,
  });
  if (!assets?.[0]) return null;

  const { uri, size = 0, mimeType = '' } = assets[0];
  const fits = size <= rules.maxBytes;
  const isPicture = mimeType.startsWith('image/');
  const isListed = rules.types.some((type) => type === mimeType);
  // The server judges it by content, so its own name and label stay on the phone.
  if (fits && (isListed || !isPicture))
    return { uri, name: 'document', type: 'application/octet-stream' };

  const jpeg = isPicture && (await convertToJpeg(uri).catch(() => null));
  discardCopy(uri);
  if (jpeg) return { uri: jpeg, name: 'photo.jpg', type: 'image/jpeg' };
  throw problemError(fits ? fileTypeRefused(rules) : fileTooLarge(rules));
}
