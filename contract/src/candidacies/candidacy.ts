import { z } from 'zod';
import { idSchema, instantSchema } from '../core';
import { attachmentSchema } from './attachment';
import { candidacyStatusSchema } from './transitions';

export const electionTypeSchema = z.enum([
  'municipal',
  'regional',
  'national',
  'european',
]);
export type ElectionType = z.infer<typeof electionTypeSchema>;

export const listedCandidacySchema = z.object({
  id: idSchema,
  user_id: idSchema,
  /** Null until it is chosen in the draft. */
  election_type: electionTypeSchema.nullable(),
  constituency: z.string(),
  status: candidacyStatusSchema,
  /** The note of the latest review. */
  reviewer_note: z.string().nullable(),
  submitted_at: instantSchema.nullable(),
  updated_at: instantSchema,
  applicant: z.object({
    first_name: z.string(),
    last_name: z.string(),
    city: z.string().nullable(),
    /** Today: a membership may lapse or be revoked during the review. */
    is_member: z.boolean(),
  }),
});
export type ListedCandidacy = z.infer<typeof listedCandidacySchema>;

const candidacyStepSchema = z.object({
  status: candidacyStatusSchema,
  note: z.string().nullable(),
  /** Told only to other reviewers. */
  reviewer_name: z.string().nullable(),
  at: instantSchema,
});
export type CandidacyStep = z.infer<typeof candidacyStepSchema>;

export const candidacySchema = listedCandidacySchema.extend({
  motivation: z.string(),
  bio: z.string(),
  /** How many steps the timeline has. */
  version: z.int(),
  attachments: z.array(attachmentSchema),
  /** Every change of status, oldest first. */
  timeline: z.array(candidacyStepSchema),
});
export type Candidacy = z.infer<typeof candidacySchema>;
