import { membershipProblems } from '@arengo/contract/membership';
import { paymentProblems } from '@arengo/contract/payments';
import { HOUR, after } from '@arengo/contract/time';
import { eq } from 'drizzle-orm';
import type { Purchase } from '../payments/purchase';
import type { InTransaction } from '../platform/context';
import { Refusal, found } from '../platform/refusal';
import { feeFor } from './fees';
import { currentYear } from './isMember';
import { lockHolder } from './lockHolder';
import { memberships, type MembershipRow } from './tables';

const CHECKOUT_LIFETIME_MS = HOUR;

export async function activateMembership(
  { db, clock }: InTransaction,
  id: string,
  fee_cents: number,
): Promise<MembershipRow> {
  return found(
    await db
      .update(memberships)
      .set({ status: 'active', paid_at: clock.now(), fee_cents })
      .where(eq(memberships.id, id))
      .returning(),
  );
}

export async function lockMembership(
  context: InTransaction,
  id: string,
): Promise<Purchase | undefined> {
  const [membership] = await context.db
    .select({ user_id: memberships.user_id, year: memberships.year })
    .from(memberships)
    .where(eq(memberships.id, id));
  if (!membership) return undefined;
  const { user_id, year } = membership;
  const { held, isRevoked } = await lockHolder(context, user_id);
  const isUnpaid = held.some(
    (one) => one.id === id && one.status === 'pending_payment',
  );

  return {
    user_id,
    async owed() {
      if (isRevoked) throw new Refusal(membershipProblems.membership_revoked);
      if (!isUnpaid) throw new Refusal(paymentProblems.nothing_to_pay);
      return {
        amount_cents: await feeFor(context, year),
        subject: String(year),
        until: after(context.clock.now(), CHECKOUT_LIFETIME_MS),
      };
    },
    async deliver(amountCents) {
      if (isRevoked || !isUnpaid || year < currentYear(context)) return false;
      await activateMembership(context, id, amountCents);
      return true;
    },
  };
}
