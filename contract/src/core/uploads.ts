import type { z } from 'zod';
import { defineProblems, type Problem } from './problems';

export const MEGABYTE = 1024 * 1024;

export const FILE_TYPES = {
  'application/pdf': 'PDF',
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
  'image/webp': 'WebP',
} as const;
export type FileType = keyof typeof FILE_TYPES;

/** A multipart request: its text fields first, then one part named `file`. */
export interface UploadRules {
  maxBytes: number;
  /** Judged by content, never by name. */
  types: readonly FileType[];
  fields?: z.ZodObject;
}

export const uploadProblems = defineProblems({
  file_missing: {
    status: 400,
    en: 'Choose a file to send.',
    it: 'Scegli un file da inviare.',
  },
  file_empty: {
    status: 400,
    en: 'This file is empty.',
    it: 'Questo file è vuoto.',
  },
  upload_broken: {
    status: 400,
    en: 'The file did not arrive whole. Send it again.',
    it: 'Il file non è arrivato per intero. Invialo di nuovo.',
  },
  picture_damaged: {
    status: 400,
    en: 'This picture is damaged and can’t be opened.',
    it: 'Questa immagine è danneggiata e non si apre.',
  },
  picture_too_large: {
    status: 400,
    en: 'This picture has too many pixels. Choose a smaller one.',
    it: 'Questa immagine ha troppi pixel. Scegline una più piccola.',
  },
});

export function fileTooLarge({ maxBytes }: UploadRules): Problem {
  const limit = `${maxBytes / MEGABYTE} MB`;
  return {
    code: 'file_too_large',
    status: 413,
    en: `This file is larger than ${limit}.`,
    it: `Questo file supera i ${limit}.`,
  };
}

export function fileTypeRefused({ types }: UploadRules): Problem {
  const names = types.map((type) => FILE_TYPES[type]).join(', ');
  return {
    code: 'file_type_refused',
    status: 415,
    en: `This file is not in an accepted format (${names}).`,
    it: `Questo file non è in un formato accettato (${names}).`,
  };
}
