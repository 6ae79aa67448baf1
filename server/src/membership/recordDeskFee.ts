import {
  memberDetailsSchema,
  recordDeskFee,
} from '@arengo/contract/membership';
import { recordAudit } from '../audit/recordAudit';
import { payerColumns } from '../payments/payer';
import { mailReceipt } from '../payments/receipts';
import { payments } from '../payments/tables';
import { cancelOpenCheckouts } from '../payments/undoPayments';
import { parsePart } from '../platform/http/parse';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { lockHolder } from './lockHolder';
import { activateMembership } from './payForMembership';
import { asMembership } from './readCard';
import { prepareMembership } from './requestMembership';
import { today } from './today';

/** The same rules as joining in the app, with the admin's word in place of the gateway's. */
export const recordDeskFeeRoute = route(
  recordDeskFee,
  (outer, { caller, params, body, language }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const holder = await lockHolder(context, params.id);
      const details = parsePart(
        memberDetailsSchema,
        { ...holder.person, ...body },
        'body',
        language,
      );
      const { id, year, fee_cents } = await prepareMembership(context, holder, {
        ...details,
        year: body.year,
      });
      const membership = await activateMembership(context, id, fee_cents);
      await cancelOpenCheckouts(context, [id]);

      const payment = found(
        await db
          .insert(payments)
          .values({
            ...payerColumns({ ...holder.person, ...details }),
            purpose: 'membership',
            ref_id: id,
            subject: String(year),
            provider: 'desk',
            amount_cents: fee_cents,
            status: 'succeeded',
            created_at: context.clock.now(),
            paid_at: membership.paid_at,
          })
          .returning({ id: payments.id }),
      );
      await context.queue.add(db, mailReceipt, { ...payment, of: 'payment' });
      await recordAudit(context, {
        action: 'fee_recorded',
        actor_id: caller.id,
        subject_id: params.id,
        details: { year, fee_cents },
      });
      return asMembership(membership, today(context));
    }),
);
