import {
  liftRevocation,
  membershipProblems,
  revokeMembership,
} from '@arengo/contract/membership';
import { and, eq, gte } from 'drizzle-orm';
import { recordAudit } from '../audit/recordAudit';
import { cancelOpenCheckouts } from '../payments/undoPayments';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { releaseComingTickets } from '../tickets/releaseComingTickets';
import { currentYear } from './isMember';
import { lockHolder } from './lockHolder';
import { memberships } from './tables';

export const revokeMembershipRoute = route(
  revokeMembership,
  (outer, { caller, params }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const { held, isRevoked } = await lockHolder(context, params.id);
      if (isRevoked) return;
      const paidYears = held
        .filter(({ status }) => status === 'active')
        .map(({ year }) => year);
      if (paidYears.length === 0)
        throw new Refusal(membershipProblems.never_a_member);

      // Past years stand, but a lapsed member's last one must carry the bar on rejoining.
      const year = Math.min(currentYear(context), Math.max(...paidYears));
      await db
        .update(memberships)
        .set({ status: 'revoked' })
        .where(
          and(
            eq(memberships.user_id, params.id),
            eq(memberships.status, 'active'),
            gte(memberships.year, year),
          ),
        );
      await cancelOpenCheckouts(
        context,
        held.map(({ id }) => id),
      );
      await releaseComingTickets(context, params.id, 'membership_revoked');
      await recordAudit(context, {
        action: 'membership_revoked',
        actor_id: caller.id,
        subject_id: params.id,
        details: { year },
      });
    }),
);

export const liftRevocationRoute = route(
  liftRevocation,
  (outer, { caller, params }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const { isRevoked } = await lockHolder(context, params.id);
      if (!isRevoked) return;
      await db
        .update(memberships)
        .set({ status: 'active' })
        .where(
          and(
            eq(memberships.user_id, params.id),
            eq(memberships.status, 'revoked'),
          ),
        );
      await recordAudit(context, {
        action: 'revocation_lifted',
        actor_id: caller.id,
        subject_id: params.id,
      });
    }),
);
