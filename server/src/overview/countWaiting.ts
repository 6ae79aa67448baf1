import type { Waiting } from '@arengo/contract/overview';
import { users } from '../accounts/tables';
import { refundNeedsAttention } from '../payments/refunds';
import { payments } from '../payments/tables';
import { isFlaggedForTaxCode } from '../people/sharedTaxCodes';
import type { Context } from '../platform/context';

export async function countWaiting(context: Context): Promise<Waiting> {
  const { db } = context;
  return {
    failing_refunds: await db.$count(payments, refundNeedsAttention),
    shared_tax_codes: await db.$count(
      users,
      await isFlaggedForTaxCode(context),
    ),
  };
}
