import type { AuditAction } from '@arengo/contract/audit';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/database/columns';

/** An entry outlives the people in it, and then no longer names them. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    action: text().$type<AuditAction>().notNull(),
    actor_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    subject_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Years, roles, amounts and names of fields; never personal data. */
    details: jsonb()
      .$type<Record<string, string | number | string[]>>()
      .notNull()
      .default({}),
    at: instant().notNull(),
  },
  (table) => [index().on(table.actor_id), index().on(table.subject_id)],
);
