import { listAuditEntries } from '@arengo/contract/audit';
import { eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';
import { auditEntries } from './tables';

const actor = alias(users, 'actor');
const subject = alias(users, 'subject');

export const listAuditEntriesRoute = route(
  listAuditEntries,
  async ({ db }, { query }) => {
    const { id, action, details, at } = auditEntries;
    const { after, order, limit, page } = keyset(query, 'desc', [id]);
    const rows = await db
      .select({ id, action, details, at, actor, subject })
      .from(auditEntries)
      .leftJoin(actor, eq(actor.id, auditEntries.actor_id))
      .leftJoin(subject, eq(subject.id, auditEntries.subject_id))
      .where(after)
      .orderBy(...order)
      .limit(limit);
    return page(rows, (entry) => [entry.id]);
  },
);
