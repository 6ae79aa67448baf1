import type { ParsedInputOf } from '@arengo/contract/core';
import {
  membershipProblems,
  requestMembership,
  yearsOnOffer,
} from '@arengo/contract/membership';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { InTransaction } from '../platform/context';
import { route } from '../platform/http/route';
import { Refusal, found } from '../platform/refusal';
import { newQrToken } from '../platform/tokens';
import { checkIdentity } from './checkIdentity';
import { feeFor } from './fees';
import { lockHolder, type Holder } from './lockHolder';
import { asMembership } from './readCard';
import { cardNumbers, memberships, type MembershipRow } from './tables';
import { today } from './today';

export const nextCardNumber = sql<string>`to_char(nextval(${cardNumbers.seqName}), 'FM9990000000')`;

/** Saves the details and gives the year's one unpaid membership, at today's fee. */
export async function prepareMembership(
  context: InTransaction,
  { person, held, isRevoked }: Holder,
  { year: asked, ...details }: ParsedInputOf<typeof requestMembership>['body'],
): Promise<MembershipRow> {
  if (isRevoked) throw new Refusal(membershipProblems.membership_revoked);
  checkIdentity(context, details);
  const year = (asked ? [asked] : yearsOnOffer(today(context))).find(
    (wanted) =>
      !held.some((one) => one.year === wanted && one.status === 'active'),
  );
  if (!year) throw new Refusal(membershipProblems.already_member);
  const fee_cents = await feeFor(context, year);

  await context.db.update(users).set(details).where(eq(users.id, person.id));
  return found(
    await context.db
      .insert(memberships)
      .values({
        user_id: person.id,
        year,
        card_number: held[0]?.card_number ?? nextCardNumber,
        status: 'pending_payment',
        qr_token: newQrToken('card'),
        fee_cents,
      })
      .onConflictDoUpdate({
        target: [memberships.user_id, memberships.year],
        set: { fee_cents },
      })
      .returning(),
  );
}

export const requestMembershipRoute = route(
  requestMembership,
  (outer, { caller, body }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const holder = await lockHolder(context, caller.id);
      return asMembership(
        await prepareMembership(context, holder, body),
        today(context),
      );
    }),
);
