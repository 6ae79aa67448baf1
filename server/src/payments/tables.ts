import {
  CURRENCY,
  type Payment,
  type PaymentPurpose,
  type PaymentStatus,
  type RefundReason,
} from '@arengo/contract/payments';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant } from '../platform/database/columns';

/** A row outlives its payer's account and what it paid for, so it names both itself. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    payer_name: text().notNull(),
    payer_tax_code: text(),
    purpose: text().$type<PaymentPurpose>().notNull(),
    ref_id: uuid().notNull(),
    subject: text().notNull(),
    provider: text().$type<Payment['provider']>().notNull(),
    provider_ref: text().notNull().default(''),
    amount_cents: integer().notNull(),
    currency: text().$type<typeof CURRENCY>().notNull().default(CURRENCY),
    status: text().$type<PaymentStatus>().notNull(),
    checkout_url: text(),
    created_at: instant().notNull(),
    /** From then on the checkout is to be cancelled. */
    expires_at: instant(),
    paid_at: instant(),
    /** When the gateway is next asked about it. Null once nothing can change. */
    check_at: instant(),
    /** With the status still `succeeded`, the refund is owed. */
    refund_reason: text().$type<RefundReason>(),
    refund_requested_at: instant(),
    /** Why the last attempt to refund failed, for the admin. */
    refund_error: text(),
    refunded_at: instant(),
  },
  (table) => [
    uniqueIndex('payments_one_open_per_ref')
      .on(table.ref_id)
      .where(sql`${table.status} = 'created'`),
    index().on(table.ref_id),
    index().on(table.user_id, table.created_at),
    index().on(table.created_at, table.id),
    index().on(table.status, table.created_at, table.id),
    index('payments_refund_owed')
      .on(table.created_at, table.id)
      .where(
        sql`${table.status} = 'succeeded' and ${table.refund_reason} is not null`,
      ),
    index()
      .on(table.check_at)
      .where(sql`${table.check_at} is not null`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;
