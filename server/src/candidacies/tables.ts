import type {
  Attachment,
  AttachmentKind,
  CandidacyStatus,
  ElectionType,
} from '@arengo/contract/candidacies';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/database/columns';

/** Written out, so that the planner matches a query to the partial indexes. */
export const isWaiting = (status: SQLWrapper): SQL =>
  sql`${status} in ('submitted', 'under_review')`;

export const candidacies = pgTable(
  'candidacies',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    election_type: text().$type<ElectionType>(),
    constituency: text().notNull().default(''),
    motivation: text().notNull().default(''),
    bio: text().notNull().default(''),
    status: text().$type<CandidacyStatus>().notNull().default('draft'),
    /** The number of its latest step. */
    version: integer().notNull().default(0),
    reviewer_note: text(),
    /** The latest submission. Without one, no reviewer sees the application. */
    submitted_at: instant(),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  ({ id, user_id, election_type, status, submitted_at, created_at }) => [
    index().on(user_id, created_at, id),
    index('candidacies_by_status').on(status, submitted_at, id),
    index('candidacies_by_status_and_election').on(
      status,
      election_type,
      submitted_at,
      id,
    ),
    index('candidacies_waiting').on(submitted_at, id).where(isWaiting(status)),
    index('candidacies_waiting_by_election')
      .on(election_type, submitted_at, id)
      .where(isWaiting(status)),
  ],
);
export type CandidacyRow = typeof candidacies.$inferSelect;

/** The timeline. A step outlives its reviewer's account. */
export const candidacySteps = pgTable(
  'candidacy_steps',
  {
    candidacy_id: uuid()
      .notNull()
      .references(() => candidacies.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    status: text().$type<CandidacyStatus>().notNull(),
    note: text(),
    reviewer_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.candidacy_id, table.number] }),
    index().on(table.reviewer_id),
  ],
);

export const attachments = pgTable(
  'attachments',
  {
    id: uuid().primaryKey().defaultRandom(),
    candidacy_id: uuid()
      .notNull()
      .references(() => candidacies.id, { onDelete: 'cascade' }),
    kind: text().$type<AttachmentKind>().notNull(),
    /** Its name in the folder of uploads. The name that it came with is not kept. */
    stored_name: text().notNull(),
    mime: text().$type<Attachment['mime']>().notNull(),
    size_bytes: integer().notNull(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.candidacy_id)],
);
export type AttachmentRow = typeof attachments.$inferSelect;
