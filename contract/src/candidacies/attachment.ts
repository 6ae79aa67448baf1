import { z } from 'zod';
import {
  FILE_TYPES,
  MEGABYTE,
  idSchema,
  instantSchema,
  type UploadRules,
} from '../core';

export const MOST_ATTACHMENTS = 5;

export const attachmentKindSchema = z.enum([
  'id_document',
  'cv',
  'certificate',
]);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

export const ATTACHMENT_RULES = {
  maxBytes: 10 * MEGABYTE,
  types: ['application/pdf', 'image/jpeg', 'image/png'],
  fields: z.object({ kind: attachmentKindSchema }),
} as const satisfies UploadRules;

export const attachmentSchema = z.object({
  id: idSchema,
  candidacy_id: idSchema,
  kind: attachmentKindSchema,
  /** Where the server gives the file, to its owner and to reviewers. */
  file_path: z.string(),
  mime: z.enum(ATTACHMENT_RULES.types),
  size_bytes: z.int(),
  created_at: instantSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** What a download is called. It names nobody, and nothing in it was typed. */
export function fileNameFor({
  kind,
  mime,
}: Pick<Attachment, 'kind' | 'mime'>): string {
  return `${kind}.${FILE_TYPES[mime].toLowerCase()}`;
}
