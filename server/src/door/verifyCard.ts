import { qrKindOf } from '@arengo/contract/core';
import { verifyCard } from '@arengo/contract/door';
import { lastDayOf, standingOn } from '@arengo/contract/membership';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { memberships } from '../membership/tables';
import { today } from '../membership/today';
import { route } from '../platform/http/route';
import { FULL_NAME } from './names';

export const verifyCardRoute = route(verifyCard, async (context, { body }) => {
  if (qrKindOf(body.qr_token) !== 'card') return { card: null };
  const [held] = await context.db
    .select({ membership: memberships, holder_name: FULL_NAME })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.user_id))
    .where(eq(memberships.qr_token, body.qr_token));
  if (!held) return { card: null };

  const { membership, holder_name } = held;
  const status = standingOn(membership, today(context));
  if (status === 'pending_payment') return { card: null };
  const { year, card_number } = membership;
  return {
    card: {
      status,
      holder_name,
      year,
      card_number,
      expires_at: lastDayOf(year),
    },
  };
});
