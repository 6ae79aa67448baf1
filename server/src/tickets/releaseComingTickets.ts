import { and, eq, gt, inArray } from 'drizzle-orm';
import { events } from '../events/tables';
import type { InTransaction } from '../platform/context';
import { releaseTickets } from './releaseTickets';
import { tickets } from './tables';

/**
 * Frees and refunds a person's seats at events that have not started: all of
 * them, or for a revocation the members-only ones. A checked-in ticket is spent, and stays.
 */
export async function releaseComingTickets(
  context: InTransaction,
  userId: string,
  cause: 'membership_revoked' | 'account_deleted',
): Promise<void> {
  const unused = and(
    eq(tickets.user_id, userId),
    inArray(tickets.status, ['pending_payment', 'valid']),
  );
  const coming = await context.db
    .select({ id: events.id })
    .from(events)
    .innerJoin(tickets, eq(tickets.event_id, events.id))
    .where(
      and(
        unused,
        gt(events.starts_at, context.clock.now()),
        cause === 'membership_revoked'
          ? eq(events.members_only, true)
          : undefined,
      ),
    )
    .orderBy(events.id)
    .for('no key update', { of: events });
  await releaseTickets(
    context,
    coming.map(({ id }) => id),
    cause,
    unused,
  );
}
