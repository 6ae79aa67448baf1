import { userSchema } from '@arengo/contract/accounts';
import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { appleIdentities } from '../accounts/apple/tables';
import { consents, sessions, users } from '../accounts/tables';
import { auditEntries } from '../audit/tables';
import {
  attachments,
  candidacies,
  candidacySteps,
} from '../candidacies/tables';
import {
  blocks,
  postingTimes,
  posts,
  reports,
  suspensions,
} from '../community/tables';
import { scans } from '../door/tables';
import { events } from '../events/tables';
import { memberships } from '../membership/tables';
import {
  broadcastReads,
  deviceTokens,
  notices,
  pastPreferences,
} from '../notifications/tables';
import { payments } from '../payments/tables';
import type { Db } from '../platform/database/connection';
import { supportMessages, supportTickets } from '../support/tables';
import { seatRequests, tickets } from '../tickets/tables';

type Rows = PromiseLike<object[]> & SQLWrapper;

function eventOf(id: PgColumn): Record<string, SQL> {
  return {
    event_title: sql`(select title from events where events.id = ${id})`,
    event_starts_at:
      sql`(select starts_at from events where events.id = ${id})`.mapWith(
        events.starts_at,
      ),
  };
}

/**
 * The sections of a person's export. Each names its fields, so that no secret
 * and no other person gets in by way of a new column.
 */
export function ownRecords(
  db: Db,
  userId: string,
): { user: Rows; [section: string]: Rows } {
  /** In the order of the first field. */
  function rows<Table extends PgTable>(
    table: Table,
    where: SQL | undefined,
    fields: (keyof Table & keyof Table['$inferSelect'])[],
    derived: Record<string, SQL> = {},
  ): Rows {
    const columns = fields.map((name) => [name, table[name]]);
    return db
      .select({ ...Object.fromEntries(columns), ...derived })
      .from(table as PgTable)
      .where(where)
      .orderBy(sql`1`);
  }
  const their = (column: PgColumn): SQL => eq(column, userId);
  const partOf = (
    whole: PgTable & Record<'id' | 'user_id', PgColumn>,
    key: PgColumn,
  ): SQL =>
    inArray(
      key,
      db.select({ id: whole.id }).from(whole).where(their(whole.user_id)),
    );

  // prettier-ignore
  return {
    user: rows(users, their(users.id),
      userSchema.omit({ deleted_at: true }).keyof().options,
      { deleted_at: sql`null` }),
    consents: rows(consents, their(consents.user_id),
      ['at', 'kind', 'granted', 'notice_version']),
    sessions: rows(sessions, their(sessions.user_id),
      ['created_at', 'expires_at', 'opens_office']),
    apple_sign_ins: rows(appleIdentities, their(appleIdentities.user_id),
      ['subject']),

    memberships: rows(memberships, their(memberships.user_id),
      ['year', 'id', 'card_number', 'status', 'fee_cents', 'paid_at']),
    payments: rows(payments, their(payments.user_id),
      ['created_at', 'id', 'purpose', 'ref_id', 'subject', 'amount_cents',
       'currency', 'status', 'provider', 'provider_ref', 'payer_name',
       'payer_tax_code', 'paid_at', 'refund_reason', 'refunded_at']),
    tickets: rows(tickets, their(tickets.user_id),
      ['booked_at', 'id', 'status', 'price_cents', 'reminders',
       'checked_in_at', 'release_cause', 'event_id'],
      eventOf(tickets.event_id)),
    seat_requests: rows(seatRequests, their(seatRequests.user_id),
      ['event_id'], eventOf(seatRequests.event_id)),
    ticket_scans: rows(scans, partOf(tickets, scans.ticket_id),
      ['scanned_at', 'ticket_id', 'event_id', 'method', 'result', 'undone_at']),
    card_scans: rows(scans, their(scans.card_holder_id),
      ['scanned_at', 'result', 'event_id'], eventOf(scans.event_id)),

    devices: rows(deviceTokens, their(deviceTokens.user_id), ['platform']),
    notifications: rows(notices, and(their(notices.user_id), eq(notices.state, 'sent')),
      ['send_at', 'topic', 'kind', 'read_at'],
      // A community notice quotes a thread, which may be someone else's.
      { title: sql`case when topic <> 'community' then title end`,
        body: sql`case when topic <> 'community' then body end` }),
    announcements_read: rows(broadcastReads, their(broadcastReads.user_id),
      ['read_at', 'covers_until'],
      { wording: sql`(select wording from broadcasts where id = broadcast_id)` }),
    past_preferences: rows(pastPreferences, their(pastPreferences.user_id),
      ['until', 'notif_prefs', 'followed_regions']),

    threads: rows(posts, and(their(posts.author_id), isNull(posts.thread_id)),
      ['created_at', 'id', 'title', 'body', 'hidden'],
      { has_picture: isNotNull(posts.image_path) }),
    replies: rows(posts, and(their(posts.author_id), isNotNull(posts.thread_id)),
      ['created_at', 'id', 'thread_id', 'body', 'hidden']),
    posting_times: rows(postingTimes, their(postingTimes.user_id), ['times']),
    reports: rows(reports, their(reports.reporter_id),
      ['created_at', 'reason', 'status']),
    blocks: rows(blocks, their(blocks.user_id), ['created_at']),
    suspensions: rows(suspensions, their(suspensions.user_id), ['created_at']),

    candidacies: rows(candidacies, their(candidacies.user_id),
      ['created_at', 'id', 'election_type', 'constituency', 'motivation', 'bio',
       'status', 'reviewer_note', 'submitted_at', 'updated_at']),
    candidacy_steps: rows(candidacySteps, partOf(candidacies, candidacySteps.candidacy_id),
      ['at', 'candidacy_id', 'number', 'status', 'note']),
    attachments: rows(attachments, partOf(candidacies, attachments.candidacy_id),
      ['created_at', 'id', 'candidacy_id', 'kind', 'mime', 'size_bytes']),

    support_tickets: rows(supportTickets, their(supportTickets.user_id),
      ['created_at', 'id', 'topic', 'status']),
    support_messages: rows(supportMessages, partOf(supportTickets, supportMessages.ticket_id),
      ['at', 'ticket_id', 'author_role', 'body']),
    audit_entries: rows(auditEntries, their(auditEntries.subject_id),
      ['at', 'action', 'details']),

    // Their work for the team, without whom it was about.
    scans_made: rows(scans, their(scans.scanned_by), ['scanned_at', 'event_id']),
    reviews_made: rows(candidacySteps, their(candidacySteps.reviewer_id),
      ['at', 'status']),
    office_actions: rows(auditEntries, their(auditEntries.actor_id),
      ['at', 'action']),
  };
}
