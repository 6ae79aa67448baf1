import { accountProblems, changePassword } from '@arengo/contract/accounts';
import { REQUIRED } from '@arengo/contract/core';
import { HOUR } from '@arengo/contract/time';
import { route } from '../platform/http/route';
import { spend, type RateLimit } from '../platform/rateLimit';
import { invalidField } from '../platform/refusal';
import { findUser } from './findUser';
import { hashSecret } from './hashing';
import { judgeGuess, type GuessLimit } from './lockout';
import { replacePassword } from './passwords';

const CURRENT_PASSWORD_GUESSES: GuessLimit = {
  name: 'current password',
  allowed: 10,
  wrong: accountProblems.wrong_password,
  field: 'current_password',
};
const CHANGES: RateLimit = {
  name: 'password changes',
  allowed: 10,
  perMs: HOUR,
};

export const changePasswordRoute = route(
  changePassword,
  async (context, { caller, body: { current_password, new_password } }) => {
    const user = await findUser(context.db, 'id', caller.id);
    if (user?.password_hash) {
      if (!current_password) throw invalidField('current_password', REQUIRED);
      await judgeGuess(context, CURRENT_PASSWORD_GUESSES, {
        who: caller.id,
        typed: current_password,
        hash: user.password_hash,
      });
    }
    await spend(context, CHANGES, caller.id);
    const hash = await hashSecret(new_password);
    return context.db.transaction((db) =>
      replacePassword({ ...context, db }, caller.id, hash, caller.sessionId),
    );
  },
);
