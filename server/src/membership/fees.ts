import { problems } from '@arengo/contract/core';
import {
  lastDayOf,
  listFees,
  listOffers,
  setFee,
  yearsOnOffer,
  membershipProblems,
  type Fee,
  type Offer,
} from '@arengo/contract/membership';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import { recordAudit } from '../audit/recordAudit';
import type { Context } from '../platform/context';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { membershipFees, memberships } from './tables';
import { today } from './today';

function feesLatestFirst({ db }: Context): Promise<Fee[]> {
  return db.select().from(membershipFees).orderBy(desc(membershipFees.year));
}

async function readOffers(context: Context): Promise<Offer[]> {
  const fees = await feesLatestFirst(context);
  return yearsOnOffer(today(context)).flatMap((year) => {
    const fee = fees.find((set) => set.year <= year);
    return fee ? [{ ...fee, year, expires_at: lastDayOf(year) }] : [];
  });
}

/** Refuses a year that can't be bought today. */
export async function feeFor(context: Context, year: number): Promise<number> {
  if (!yearsOnOffer(today(context)).includes(year))
    throw new Refusal(membershipProblems.year_not_on_offer);
  const offer = (await readOffers(context)).find((one) => one.year === year);
  if (!offer) throw new Refusal(membershipProblems.fee_not_set);
  return offer.fee_cents;
}

export const listOffersRoute = route(listOffers, async (context) => ({
  items: await readOffers(context),
  next_cursor: null,
}));

export const listFeesRoute = route(listFees, async (context) => ({
  items: await feesLatestFirst(context),
  next_cursor: null,
}));

export const setFeeRoute = route(setFee, (context, { caller, params, body }) =>
  context.db.transaction(async (db) => {
    const { fee_cents, replaces_cents } = body;
    const fee = { ...params, fee_cents };
    const [saved] = await db
      .insert(membershipFees)
      .values(fee)
      .onConflictDoUpdate({
        target: membershipFees.year,
        set: { fee_cents },
        setWhere:
          replaces_cents === undefined
            ? undefined
            : sql`${membershipFees.fee_cents} in (${replaces_cents}, ${fee_cents})`,
      })
      .returning();
    if (!saved) throw new Refusal(problems.edited_meanwhile);
    // An unpaid membership must show what paying for it now would cost.
    await db
      .update(memberships)
      .set({
        fee_cents: sql`(select fee.fee_cents from ${membershipFees} fee where fee.year <= ${memberships.year} order by fee.year desc limit 1)`,
      })
      .where(
        and(
          gte(memberships.year, fee.year),
          eq(memberships.status, 'pending_payment'),
        ),
      );
    await recordAudit(
      { ...context, db },
      { action: 'fee_set', actor_id: caller.id, details: fee },
    );
    return fee;
  }),
);
