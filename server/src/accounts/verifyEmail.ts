import {
  accountProblems,
  resendVerification,
  verifyEmail,
} from '@arengo/contract/accounts';
import { and, eq, gt } from 'drizzle-orm';
import type { Context, InTransaction } from '../platform/context';
import { spend } from '../platform/rateLimit';
import { Refusal } from '../platform/refusal';
import { redeemCode, requestCode } from './mailedCodes';
import { openAccount } from './openAccount';
import { MAIL_PER_ADDRESS, signedOutRoute } from './rateLimits';
import { signIn } from './sessions';
import { registrations, type RegistrationRow } from './tables';

async function openRegistration(
  { db, clock }: Context,
  id: string,
): Promise<RegistrationRow> {
  const [registration] = await db
    .select()
    .from(registrations)
    .where(
      and(eq(registrations.id, id), gt(registrations.expires_at, clock.now())),
    );
  if (!registration) throw new Refusal(accountProblems.registration_ended);
  return registration;
}

/** The code belongs to one form, so it can't confirm a password that a stranger typed for the same address. */
export async function requestVerificationCode(
  context: InTransaction,
  registration_id: string,
): Promise<void> {
  await requestCode(
    context,
    { purpose: 'verify', about: registration_id },
    { registration_id },
  );
}

export const resendVerificationRoute = signedOutRoute(
  resendVerification,
  async (context, { body }) => {
    const { id, email } = await openRegistration(context, body.registration_id);
    await spend(context, MAIL_PER_ADDRESS, email);
    await context.db.transaction((db) =>
      requestVerificationCode({ ...context, db }, id),
    );
  },
);

export const verifyEmailRoute = signedOutRoute(
  verifyEmail,
  async (context, { body }) => {
    const { id, expires_at, ...form } = await openRegistration(
      context,
      body.registration_id,
    );
    return redeemCode(
      context,
      { purpose: 'verify', about: id, who: form.email, typed: body.code },
      async (proved) => {
        const user = await openAccount(proved, {
          ...form,
          username: body.username ?? form.username,
        });
        // Other registrations of the address stay, or their authors would learn that it now has an account.
        await proved.db.delete(registrations).where(eq(registrations.id, id));
        return signIn(proved, user);
      },
    );
  },
);
