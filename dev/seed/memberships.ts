import { renewalOpensOn } from '@arengo/contract/membership';
import { instantOf } from '@arengo/contract/time';
import { users, type UserRow } from '@arengo/server/accounts/tables';
import { currentYear } from '@arengo/server/membership/isMember';
import { nextCardNumber } from '@arengo/server/membership/requestMembership';
import { memberships } from '@arengo/server/membership/tables';
import type { Context } from '@arengo/server/platform/context';
import { found } from '@arengo/server/platform/refusal';
import { newQrToken } from '@arengo/server/platform/tokens';
import { eq } from 'drizzle-orm';
import type { Demo } from '.';
import { inventTaxCode } from '../inventTaxCode';
import { DEMO_FEE_CENTS } from './movement';
import { seedPayments } from './payments';

const CITIES = 'Torino Milano Bologna Roma Napoli Bari Palermo'.split(' ');

function inventDetails(index: number): Partial<UserRow> {
  const birth_date = new Date(
    Date.UTC(1988 - ((index * 7) % 45), (index + 4) % 12, 1 + (index % 28)),
  )
    .toISOString()
    .slice(0, 10);
  return {
    birth_date,
    tax_code: inventTaxCode(birth_date),
    city: CITIES[index % CITIES.length],
    phone: `+39300000${String(index).padStart(4, '0')}`,
  };
}

/** The `member` login and five in six of the crowd hold this year's card. Older accounts held last year's too. */
export async function seedMemberships(
  context: Context,
  { people }: Demo,
): Promise<void> {
  const { db, clock, settings } = context;
  const thisYear = currentYear(context);
  const startOf = (day: string): number =>
    instantOf(day, settings.TIME_ZONE).getTime();

  const paid = [];
  for (const [index, payer] of [people.member, ...people.crowd].entries()) {
    const details = inventDetails(index);
    Object.assign(payer, details);
    const { card_number } = found(
      await db
        .update(users)
        .set(details)
        .where(eq(users.id, payer.id))
        .returning({ card_number: nextCardNumber }),
    );
    const hasLapsed = index % 6 === 5;
    for (const year of hasLapsed ? [thisYear - 1] : [thisYear - 1, thisYear]) {
      const from = Math.max(
        payer.created_at.getTime(),
        startOf(renewalOpensOn(year)),
      );
      const until = Math.min(
        clock.now().getTime(),
        startOf(renewalOpensOn(year + 1)),
      );
      if (from >= until && year < thisYear) continue;
      // Most pay soon after they can, and a few much later.
      const delay = (((index * 37) % 100) / 100) ** 2;
      paid.push({
        payer,
        id: crypto.randomUUID(),
        year,
        card_number,
        paid_at: new Date(from + delay * Math.max(0, until - from)),
      });
    }
  }

  await db.insert(memberships).values(
    paid.map(({ payer, ...membership }) => ({
      ...membership,
      user_id: payer.id,
      status: 'active' as const,
      qr_token: newQrToken('card'),
      fee_cents: DEMO_FEE_CENTS,
    })),
  );
  await seedPayments(
    context,
    paid.map(({ payer, id, year, paid_at }) => ({
      payer,
      purpose: 'membership',
      ref_id: id,
      subject: String(year),
      amount_cents: DEMO_FEE_CENTS,
      paid_at,
    })),
  );
}
