import { z } from 'zod';
import {
  ADMINS,
  defineEndpoint,
  instantSchema,
  pageQuery,
  pageSchema,
} from '../core';
import { namedPersonSchema } from '../people';
import { auditActionSchema } from './actions';

const auditEntrySchema = z.object({
  id: z.int(),
  action: auditActionSchema,
  /** Null once that person's account is deleted. */
  actor: namedPersonSchema.nullable(),
  subject: namedPersonSchema.nullable(),
  details: z.record(z.string(), z.unknown()),
  at: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const listAuditEntries = defineEndpoint({
  method: 'GET',
  path: '/admin/audit',
  summary: 'Who did what to whose records, newest first',
  access: ADMINS,
  query: pageQuery,
  reply: pageSchema(auditEntrySchema),
});
