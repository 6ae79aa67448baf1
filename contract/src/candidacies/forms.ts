import { z } from 'zod';
import { lineSchema, proseSchema, saying } from '../core';
import type { AttachmentKind } from './attachment';
import { electionTypeSchema } from './candidacy';
import { reviewStatusSchema } from './transitions';

export const CANDIDACY_LIMITS = {
  constituency: 120,
  leastMotivation: 100,
  motivation: 3000,
  bio: 1000,
  note: 2000,
};

// A text that is still too long can be saved, and shortened another day.
const DRAFT_ROOM = 10_000;

/** A field that is left out stays as it is. */
export const draftSchema = z
  .object({
    election_type: electionTypeSchema.nullable(),
    constituency: lineSchema(0, CANDIDACY_LIMITS.constituency),
    motivation: proseSchema(0, DRAFT_ROOM),
    bio: proseSchema(0, DRAFT_ROOM),
  })
  .partial();
export type Draft = z.infer<typeof draftSchema>;

export function changesDraft(saved: Draft, edits: Draft): boolean {
  return draftSchema
    .keyof()
    .options.some((name) => name in edits && edits[name] !== saved[name]);
}

/** What an application must hold to be submitted: its texts, and `documentsAmong` its files. */
export const submissionSchema = z.object({
  election_type: electionTypeSchema.nullable().pipe(electionTypeSchema),
  constituency: lineSchema(1, CANDIDACY_LIMITS.constituency),
  motivation: proseSchema(
    CANDIDACY_LIMITS.leastMotivation,
    CANDIDACY_LIMITS.motivation,
  ),
  bio: proseSchema(1, CANDIDACY_LIMITS.bio),
  id_document: z.boolean().refine(
    Boolean,
    saying({
      en: 'Attach your ID document.',
      it: 'Allega il tuo documento d’identità.',
    }),
  ),
  cv: z
    .boolean()
    .refine(
      Boolean,
      saying({ en: 'Attach your CV.', it: 'Allega il tuo curriculum.' }),
    ),
});
export type Submission = z.input<typeof submissionSchema>;

export function documentsAmong(
  attachments: { kind: AttachmentKind }[],
): Pick<Submission, 'id_document' | 'cv'> {
  const kinds = attachments.map(({ kind }) => kind);
  return {
    id_document: kinds.includes('id_document'),
    cv: kinds.includes('cv'),
  };
}

export const reviewSchema = z
  .object({
    status: reviewStatusSchema,
    note: proseSchema(0, CANDIDACY_LIMITS.note).nullish(),
    /** That of the application as the reviewer read it. Any other is refused. */
    version: z.int32().optional(),
  })
  .refine(({ status, note }) => status !== 'needs_info' || Boolean(note), {
    path: ['note'],
    ...saying({
      en: 'Tell the applicant what is missing.',
      it: 'Scrivi che cosa manca.',
    }),
  });
