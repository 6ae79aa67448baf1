import type { Page, ParsedInputOf } from '@arengo/contract/core';
import { listPayments } from '@arengo/contract/people';
import { and, eq } from 'drizzle-orm';
import { refundNeedsAttention } from '../payments/refunds';
import { payments, type PaymentRow } from '../payments/tables';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';

const FILTERS = {
  all: undefined,
  succeeded: eq(payments.status, 'succeeded'),
  refunded: eq(payments.status, 'refunded'),
  failed: eq(payments.status, 'failed'),
  refund_failing: refundNeedsAttention,
};

export async function pageOfPayments(
  db: Db,
  query: ParsedInputOf<typeof listPayments>['query'],
): Promise<Page<PaymentRow>> {
  const { after, order, limit, page } = keyset(query, 'desc', [
    payments.created_at,
    payments.id,
  ]);
  const rows = await db
    .select()
    .from(payments)
    .where(
      and(
        FILTERS[query.show],
        query.user_id ? eq(payments.user_id, query.user_id) : undefined,
        after,
      ),
    )
    .orderBy(...order)
    .limit(limit);
  return page(rows, (row) => [row.created_at, row.id]);
}

export const listPaymentsRoute = route(listPayments, ({ db }, { query }) =>
  pageOfPayments(db, query),
);
