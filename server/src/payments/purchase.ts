import type { InTransaction } from '../platform/context';

export interface Owed {
  amount_cents: number;
  /** The event's title, or the membership's year. */
  subject: string;
  until: Date;
}

/** A ticket or a membership, locked until the transaction ends. */
export interface Purchase {
  user_id: string;
  /** Throws a refusal if it can't be paid for now. */
  owed(): Owed | Promise<Owed>;
  /** Its money has arrived, perhaps late or twice. False sends the money back. */
  deliver(amountCents: number): Promise<boolean>;
  /** The last money held for it has gone back. */
  refunded?(): Promise<void>;
}

/**
 * Undefined if it no longer exists. Payments are locked only after this, so
 * the order is always event, ticket, payment; or person, membership, payment.
 */
export type LockPurchase = (
  context: InTransaction,
  refId: string,
) => Promise<Purchase | undefined>;
