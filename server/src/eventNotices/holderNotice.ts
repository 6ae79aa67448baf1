import type { TimeAndPlace } from '@arengo/contract/events';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { users, type UserRow } from '../accounts/tables';
import { eventOutline, timeAndPlaceOf } from '../events/showEvent';
import { events } from '../events/tables';
import {
  defineNotice,
  type Addressed,
  type Message,
  type NoticeKind,
  type NoticeMail,
  type Rewording,
  type Wording,
} from '../notifications/kinds';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import { UNNAMED_STATEMENT, prepared } from '../platform/database/prepared';
import type { Booking } from '../tickets/readTickets';
import { tickets } from '../tickets/tables';
import { hasLiveTicket, isIssued } from '../tickets/ticketStates';
import { gathersEdits } from './sendings';
import { eventSendings, toldChanges } from './tables';

/** One person's notice about a ticket, with the facts as they are at this moment. */
export interface Facts<Details = unknown> extends Addressed<Details>, Booking {
  holder: Pick<UserRow, keyof typeof holderColumns>;
  /** When and where the holder believes the event is. */
  told: TimeAndPlace;
  /** When and where it is, leaving out edits so fresh that they may yet be undone. */
  settled: TimeAndPlace;
  /** Whether this or a later ticket gives the person a seat. */
  hasSeat: boolean;
  now: Date;
  timeZone: string;
}

interface HolderKind<Details> extends Pick<NoticeKind, 'name' | 'repeats'> {
  /** Asked before the inbox entry, and again before each try at a push or e-mail. */
  applies(facts: Facts<Details>): boolean;
  message(facts: Facts<Details>): Message<Details>;
  reword?(facts: Facts<Details>): Rewording;
  mail?(context: Context, facts: Facts<Details> & Wording): Promise<NoticeMail>;
  /** Commits together with the inbox entries. */
  onSent?(context: Context, sent: Facts<Details>[]): Promise<void>;
}

const holderColumns = {
  first_name: users.first_name,
  last_name: users.last_name,
  email: users.email,
  notif_prefs: users.notif_prefs,
  usual_reminders: users.usual_reminders,
};

/** Over `tickets` joined to `toldChanges`. Null if the event has not moved since the booking. */
export const lastTold = sql<TimeAndPlace | null>`coalesce(${toldChanges.plan}, ${tickets.booked_for})`;

const selectTicketFacts = prepared((db) =>
  db
    .select({
      ticket: tickets,
      event: eventOutline,
      holder: holderColumns,
      told: lastTold,
      beforeEdits: eventSendings.before_edits,
      hasSeat: hasLiveTicket(users.id, events.id),
    })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.event_id))
    .innerJoin(users, eq(users.id, tickets.user_id))
    .leftJoin(toldChanges, eq(toldChanges.ticket_id, tickets.id))
    .leftJoin(eventSendings, gathersEdits(events.id, sql.placeholder('now')))
    .where(sql`${tickets.id} = any(${sql.placeholder('ticketIds')}::uuid[])`)
    .prepare(UNNAMED_STATEMENT),
);

async function readFacts<Details>(
  { db, clock, settings }: Context,
  batch: Addressed<Details>[],
): Promise<(Facts<Details> | undefined)[]> {
  const moment = { now: clock.now(), timeZone: settings.TIME_ZONE };
  const rows = await selectTicketFacts(db).execute({
    ticketIds: batch.map(({ subjectId }) => subjectId),
    now: moment.now,
  });
  const byTicket = new Map(rows.map((row) => [row.ticket.id, row]));
  return batch.map((notice) => {
    const row = byTicket.get(notice.subjectId);
    if (!row) return undefined;
    const current = timeAndPlaceOf(row.event);
    return {
      ...notice,
      ...row,
      ...moment,
      told: row.told ?? current,
      settled: row.beforeEdits?.plan ?? current,
    };
  });
}

function withIds<Said extends Partial<Rewording>>(
  { event, ticket }: Booking,
  said: Said,
): Said {
  return {
    ...said,
    data: { event_id: event.id, ticket_id: ticket.id, ...said.data },
  };
}

/** A kind on the events topic whose subject is a ticket. */
export function defineHolderNotice<Details = null>(
  kind: HolderKind<Details>,
): NoticeKind<Details> {
  const { name, repeats, applies, message, reword, mail, onSent } = kind;

  async function readApplying(
    context: Context,
    batch: Addressed<Details>[],
  ): Promise<(Facts<Details> | undefined)[]> {
    return (await readFacts(context, batch)).map((facts) =>
      facts && applies(facts) ? facts : undefined,
    );
  }

  return defineNotice<Details>({
    name,
    topic: 'events',
    repeats,
    async compose(context, batch) {
      const applying = await readApplying(context, batch);
      const sent = applying.filter((facts) => facts !== undefined);
      if (sent.length > 0) await onSent?.(context, sent);
      return applying.map((facts) => facts && withIds(facts, message(facts)));
    },
    stillTrue: async (context, batch) =>
      (await readApplying(context, batch)).map(Boolean),
    reword:
      reword &&
      (async (context, batch) =>
        (await readApplying(context, batch)).map(
          (facts) => facts && withIds(facts, reword(facts)),
        )),
    mail:
      mail &&
      (async (context, notice) => {
        const [facts] = await readApplying(context, [notice]);
        return facts && mail(context, { ...notice, ...facts });
      }),
  });
}

/** Whether the ticket still lets its holder in, or already has. */
export function isHeld({ ticket }: Booking): boolean {
  return ticket.status === 'valid' || ticket.status === 'checked_in';
}

export function holdersOf(eventId: string): SQL | undefined {
  return and(eq(tickets.event_id, eventId), isIssued);
}

/** Adds a notice for each ticket that matches `which`. */
export async function notifyAboutTickets<Details>(
  context: Context,
  kind: NoticeKind<Details>,
  which: SQL | undefined,
  fields: {
    key?: string;
    sendAt?: Date;
    sendingId?: string;
    details?: NoInfer<Details>;
  } = {},
): Promise<void> {
  await notify(context, kind, {
    ...fields,
    from: sql`${tickets} where ${which}`,
    userId: tickets.user_id,
    subjectId: tickets.id,
  });
}
