import { deleteMyAccount, deletePerson } from '@arengo/contract/privacy';
import { eq } from 'drizzle-orm';
import { unlinkApple } from '../accounts/apple/revoke';
import { endSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { recordAudit } from '../audit/recordAudit';
import { discardAttachmentsOf } from '../candidacies/discardAttachmentsOf';
import { payments } from '../payments/tables';
import { cancelOpenCheckouts } from '../payments/undoPayments';
import { keepAnotherAdmin } from '../people/team';
import type { InTransaction } from '../platform/context';
import { givingWay } from '../platform/database/givingWay';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { removeTicketsOf } from '../tickets/removeTicketsOf';
import { discardPicturesOf } from './discardPicturesOf';

/** Money that still arrives finds nothing left to buy, and is refunded. */
async function cancelCheckoutsOf(
  context: InTransaction,
  userId: string,
): Promise<void> {
  const purchases = await context.db
    .select({ id: payments.ref_id })
    .from(payments)
    .where(eq(payments.user_id, userId));
  await cancelOpenCheckouts(
    context,
    purchases.map(({ id }) => id),
  );
}

/** Does what foreign keys can't. They then delete the person's other rows, or take the person off them. */
async function erase(context: InTransaction, userId: string): Promise<void> {
  const { db } = context;
  const isThem = eq(users.id, userId);
  // From here on, a new ticket, payment, post or file of theirs waits, and is then refused.
  const person = found(
    await db.select().from(users).where(isThem).for('update'),
  );
  if (person.roles.includes('admin')) await keepAnotherAdmin(db, userId);

  await removeTicketsOf(context, userId);
  await cancelCheckoutsOf(context, userId);
  await discardAttachmentsOf(context, userId);
  await discardPicturesOf(context, userId);
  await unlinkApple(context, userId);
  await endSessions(context, userId);
  await db.delete(users).where(isThem);
}

export const deleteMyAccountRoute = route(
  deleteMyAccount,
  (context, { caller }) =>
    givingWay(context.db, (db) => erase({ ...context, db }, caller.id)),
);

export const deletePersonRoute = route(
  deletePerson,
  (outer, { caller, params }) =>
    givingWay(outer.db, async (db) => {
      const context = { ...outer, db };
      await recordAudit(context, {
        action: 'person_deleted',
        actor_id: caller.id,
      });
      await erase(context, params.id);
    }),
);
