import type { z } from 'zod';
import {
  defineEndpoint,
  idParams,
  idSchema,
  pageQuery,
  pageSchema,
  type Access,
} from '../core';
import { ATTACHMENT_RULES, attachmentSchema } from './attachment';
import {
  candidacySchema,
  electionTypeSchema,
  listedCandidacySchema,
} from './candidacy';
import { draftSchema, reviewSchema } from './forms';
import { candidacyStatusSchema } from './transitions';

export const REVIEWERS = ['reviewer'] as const satisfies Access;

export const listMyCandidacies = defineEndpoint({
  method: 'GET',
  path: '/me/candidacies',
  summary: 'The person’s applications, newest first',
  query: pageQuery,
  reply: pageSchema(listedCandidacySchema),
});

export const createCandidacy = defineEndpoint({
  method: 'POST',
  path: '/candidacies',
  summary: 'Start an application, as a draft that may be incomplete',
  body: draftSchema,
  reply: candidacySchema,
});

export const getCandidacy = defineEndpoint({
  method: 'GET',
  path: '/candidacies/:id',
  summary: 'An application, for its owner and, once submitted, for reviewers',
  params: idParams,
  reply: candidacySchema,
});

export const updateCandidacy = defineEndpoint({
  ...getCandidacy,
  method: 'PATCH',
  summary: 'Save a draft, or an application that needs information',
  body: draftSchema,
});

export const submitCandidacy = defineEndpoint({
  ...updateCandidacy,
  method: 'POST',
  path: '/candidacies/:id/submit',
  summary: 'Submit or resubmit an application, with any last edits',
});

export const withdrawCandidacy = defineEndpoint({
  ...getCandidacy,
  method: 'POST',
  path: '/candidacies/:id/withdraw',
  summary: 'Withdraw an application for good',
});

export const addAttachment = defineEndpoint({
  method: 'POST',
  path: '/candidacies/:id/attachments',
  summary: 'Attach an ID document, a CV or a certificate',
  params: idParams,
  upload: ATTACHMENT_RULES,
  reply: attachmentSchema,
});

export const removeAttachment = defineEndpoint({
  method: 'DELETE',
  path: '/candidacies/:id/attachments/:attachment_id',
  summary: 'Take a file off an application',
  params: idParams.extend({ attachment_id: idSchema }),
});

export const getAttachmentFile = defineEndpoint({
  ...removeAttachment,
  method: 'GET',
  summary: 'An attached file. The audit log records a reviewer’s opening it',
  produces: 'application/octet-stream',
});

export const queueStatusSchema = candidacyStatusSchema.exclude(['draft']);

const queueFilterSchema = pageQuery.extend({
  /** Left out, those that wait for a reviewer: submitted and under review. */
  status: queueStatusSchema.optional(),
  election_type: electionTypeSchema.optional(),
});
export type QueueFilter = z.input<typeof queueFilterSchema>;

export const listReviewQueue = defineEndpoint({
  method: 'GET',
  path: '/review/candidacies',
  summary:
    'Other people’s applications: waiting ones oldest first, the rest newest first',
  access: REVIEWERS,
  query: queueFilterSchema,
  reply: pageSchema(listedCandidacySchema),
});

export const reviewCandidacy = defineEndpoint({
  ...getCandidacy,
  method: 'POST',
  path: '/candidacies/:id/review',
  summary: 'Set an application’s status, with a note for the applicant',
  access: REVIEWERS,
  body: reviewSchema,
});
