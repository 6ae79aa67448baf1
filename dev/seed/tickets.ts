import { DAY, MINUTE, after } from '@arengo/contract/time';
import { users, type UserRow } from '@arengo/server/accounts/tables';
import { notifyAboutTickets } from '@arengo/server/eventNotices/holderNotice';
import { ticketBooked } from '@arengo/server/eventNotices/kinds/ticketBooked';
import { events, type EventRow } from '@arengo/server/events/tables';
import { currentYear, isMember } from '@arengo/server/membership/isMember';
import type { Context } from '@arengo/server/platform/context';
import { newQrToken } from '@arengo/server/platform/tokens';
import { tickets } from '@arengo/server/tickets/tables';
import { and, eq, ne } from 'drizzle-orm';
import type { Demo } from '.';
import { seedPayments } from './payments';

/** Most of those who booked a past event came, and were let in by `staff`. */
async function fill(
  context: Context,
  event: EventRow,
  holders: UserRow[],
  staff: UserRow,
): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const isOver = event.ends_at < now;
  const issued = holders.map((payer, index) => ({
    payer,
    id: crypto.randomUUID(),
    at: after(isOver ? event.starts_at : now, -DAY - index * 47 * MINUTE),
  }));

  await db.insert(tickets).values(
    issued.map(({ payer, id, at }, index) => ({
      id,
      event_id: event.id,
      user_id: payer.id,
      qr_token: newQrToken('ticket'),
      price_cents: event.price_cents,
      booked_at: at,
      status: 'valid' as const,
      ...(isOver &&
        index % 7 !== 6 && {
          status: 'checked_in' as const,
          checked_in_at: after(event.starts_at, (index / 2 - 30) * MINUTE),
          checked_in_by: staff.id,
        }),
    })),
  );
  await db
    .update(events)
    .set({ seats_taken: holders.length, reminded_until: now })
    .where(eq(events.id, event.id));
  if (event.price_cents === 0) return;
  await seedPayments(
    context,
    issued.map(({ payer, id, at }) => ({
      payer,
      purpose: 'ticket',
      ref_id: id,
      subject: event.title,
      amount_cents: event.price_cents,
      paid_at: at,
    })),
  );
}

/** The workshop is full and the congress nearly so. Only the `member` login gets its confirmation. */
export async function seedTickets(context: Context, demo: Demo): Promise<void> {
  const { member, staff, crowd } = demo.people;
  const { assembly, march, workshop, congress, dinner, past } = demo.events;
  const otherMembers = await context.db
    .select()
    .from(users)
    .where(
      and(isMember(users.id, currentYear(context)), ne(users.id, member.id)),
    )
    .orderBy(users.seq);

  const halls: [EventRow, UserRow[]][] = [
    [assembly, [member, ...crowd.slice(0, 126)]],
    [march, crowd.slice(50)],
    [workshop, crowd.slice(30, 50)],
    [congress, otherMembers.slice(0, 112)],
    [dinner, crowd.slice(100, 123)],
    [past, [member, ...crowd.slice(0, 70)]],
  ];
  for (const [event, holders] of halls)
    await fill(context, event, holders, staff);
  await notifyAboutTickets(
    context,
    ticketBooked,
    eq(tickets.user_id, member.id),
  );
}
