import { z } from 'zod';

export const candidacyStatusSchema = z.enum([
  'draft',
  'submitted',
  'under_review',
  'needs_info',
  'accepted',
  'rejected',
  'withdrawn',
]);
export type CandidacyStatus = z.infer<typeof candidacyStatusSchema>;

/** The statuses that a reviewer sets. The applicant submits and withdraws. */
export const reviewStatusSchema = candidacyStatusSchema.extract([
  'under_review',
  'needs_info',
  'accepted',
  'rejected',
]);
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

const NEXT: Record<CandidacyStatus, CandidacyStatus[]> = {
  draft: ['submitted', 'withdrawn'],
  submitted: ['under_review', 'withdrawn'],
  under_review: ['needs_info', 'accepted', 'rejected'],
  needs_info: ['submitted', 'withdrawn'],
  accepted: [],
  rejected: [],
  withdrawn: [],
};

/**
 * What a change adds to the timeline, or nothing if it is not allowed. Deciding
 * on a submitted application takes it through `under_review` on the way.
 */
export function stepsBetween(
  from: CandidacyStatus,
  to: CandidacyStatus,
): CandidacyStatus[] {
  if (NEXT[from].includes(to)) return [to];
  return from === 'submitted' && NEXT.under_review.includes(to)
    ? ['under_review', to]
    : [];
}

export function canBecome(from: CandidacyStatus, to: CandidacyStatus): boolean {
  return stepsBetween(from, to).length > 0;
}

/** Text and files change only while it is the applicant's turn. */
export function isEditable(status: CandidacyStatus): boolean {
  return canBecome(status, 'submitted');
}

export function awaitsReview(status: CandidacyStatus): boolean {
  return canBecome(status, 'accepted');
}
