import type { Waiting } from '@arengo/contract/overview';
import { eq, isNotNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { candidacies, isWaiting } from '../candidacies/tables';
import { posts } from '../community/tables';
import { refundNeedsAttention } from '../payments/refunds';
import { payments } from '../payments/tables';
import { isFlaggedForTaxCode } from '../people/sharedTaxCodes';
import type { Context } from '../platform/context';
import { supportTickets } from '../support/tables';

export async function countWaiting(context: Context): Promise<Waiting> {
  const { db } = context;
  return {
    support_tickets: await db.$count(
      supportTickets,
      eq(supportTickets.status, 'open'),
    ),
    failing_refunds: await db.$count(payments, refundNeedsAttention),
    shared_tax_codes: await db.$count(
      users,
      await isFlaggedForTaxCode(context),
    ),
    reported_posts: await db.$count(posts, isNotNull(posts.reported_at)),
    candidacies: await db.$count(candidacies, isWaiting(candidacies.status)),
  };
}
