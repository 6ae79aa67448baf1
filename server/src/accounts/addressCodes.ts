import { eq } from 'drizzle-orm';
import type { Context, InTransaction } from '../platform/context';
import { spend } from '../platform/rateLimit';
import { found } from '../platform/refusal';
import { findUser } from './findUser';
import { redeemCode, requestCode } from './mailedCodes';
import { MAIL_PER_ADDRESS } from './rateLimits';
import { users, type CodePurpose, type UserRow } from './tables';

/** An unknown address costs the same rows and the same job, which then has nobody to write to. */
export async function requestCodeForAddress(
  context: Context,
  purpose: CodePurpose,
  email: string,
): Promise<void> {
  await spend(context, MAIL_PER_ADDRESS, email);
  const user = await findUser(context.db, 'email', email);
  await context.db.transaction((db) =>
    requestCode(
      { ...context, db },
      { purpose, about: email },
      { user_id: user?.id },
    ),
  );
}

/** Runs `act` for the address's owner, if the code proves that they are the one asking. */
export function redeemCodeForAddress<Result>(
  context: Context,
  purpose: CodePurpose,
  { email, code }: { email: string; code: string },
  act: (context: InTransaction, owner: UserRow) => Promise<Result>,
): Promise<Result> {
  return redeemCode(
    context,
    { purpose, about: email, who: email, typed: code },
    async (proved) =>
      act(
        proved,
        found(
          await proved.db.select().from(users).where(eq(users.email, email)),
        ),
      ),
  );
}
