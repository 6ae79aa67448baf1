import { uploadProblems } from '@arengo/contract/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { problemError } from '../api/apiError';
import type { LocalFile } from '../services/HttpTransport';
import { choosePhoto, discardCopy } from './photoLibrary';

// Keeps a photographed page readable, in a file well under the upload limit.
const LONGEST_SIDE = 2400;

export async function convertToJpeg(uri: string): Promise<string> {
  const editor = ImageManipulator.manipulate(uri);
  const original = await editor.renderAsync();
  const side = original.width > original.height ? 'width' : 'height';
  editor.resize({ [side]: Math.min(original[side], LONGEST_SIDE) });
  const scaled = await editor.renderAsync();
  const saved = await scaled.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.8,
  });
  for (const held of [editor, original, scaled]) held.release();
  return saved.uri;
}

/** Lets the person choose a photo, and gives it as a JPEG whatever its format was. Null if they cancel. */
export async function pickPicture(): Promise<LocalFile | null> {
  const chosen = await choosePhoto();
  if (!chosen) return null;
  try {
    const uri = await convertToJpeg(chosen);
    return { uri, name: 'photo.jpg', type: 'image/jpeg' };
  } catch {
    throw problemError(uploadProblems.picture_damaged);
  } finally {
    discardCopy(chosen);
  }
}
