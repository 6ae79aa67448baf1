import { z } from 'zod';

export const auditActionSchema = z.enum([
  'roles_changed',
  'membership_revoked',
  'revocation_lifted',
  'fee_recorded',
  'fee_set',
  'movement_changed',
  'person_corrected',
  'person_deleted',
  'person_exported',
  'list_exported',
  'attachment_opened',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;
