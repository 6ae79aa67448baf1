import {
  accountProblems,
  finishOfficeSignIn,
  startOfficeSignIn,
} from '@arengo/contract/accounts';
import { EDITORS, rolesAllow } from '@arengo/contract/core';
import { eq } from 'drizzle-orm';
import { spend } from '../platform/rateLimit';
import { Refusal } from '../platform/refusal';
import { redeemCode, requestCode } from './mailedCodes';
import { withCredentials } from './passwords';
import { MAIL_PER_ADDRESS, signedOutRoute } from './rateLimits';
import { OFFICE_SESSION, signIn } from './sessions';
import { mailedCodes, users, type UserRow } from './tables';

// Mail and wrong codes are counted by the person's id here, out of reach of a stranger who knows only the address.

function requireOfficeRole(user: UserRow): void {
  if (!rolesAllow(user.roles, EDITORS))
    throw new Refusal(accountProblems.office_role_needed);
}

export const startOfficeSignInRoute = signedOutRoute(
  startOfficeSignIn,
  (context, { body }) =>
    withCredentials(context, body, async (proved, user) => {
      requireOfficeRole(user);
      await spend(proved, MAIL_PER_ADDRESS, user.id);
      return {
        challenge_id: await requestCode(
          proved,
          { purpose: 'office', about: user.id },
          { user_id: user.id },
        ),
      };
    }),
);

export const finishOfficeSignInRoute = signedOutRoute(
  finishOfficeSignIn,
  async (context, { body: { challenge_id, code } }) => {
    const [challenge] = await context.db
      .select({ user: users })
      .from(mailedCodes)
      .innerJoin(users, eq(users.id, mailedCodes.user_id))
      .where(eq(mailedCodes.id, challenge_id));
    if (!challenge) throw new Refusal(accountProblems.wrong_code);
    const { user } = challenge;
    requireOfficeRole(user);
    return redeemCode(
      context,
      { purpose: 'office', about: user.id, who: user.id, typed: code },
      (proved) => signIn(proved, user, OFFICE_SESSION),
    );
  },
);
