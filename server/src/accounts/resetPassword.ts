import { requestPasswordReset, resetPassword } from '@arengo/contract/accounts';
import { redeemCodeForAddress, requestCodeForAddress } from './addressCodes';
import { hashSecret } from './hashing';
import { replacePassword } from './passwords';
import { signedOutRoute } from './rateLimits';
import { signIn } from './sessions';

export const requestPasswordResetRoute = signedOutRoute(
  requestPasswordReset,
  (context, { body }) => requestCodeForAddress(context, 'reset', body.email),
);

export const resetPasswordRoute = signedOutRoute(
  resetPassword,
  async (context, { body }) => {
    const hash = await hashSecret(body.password);
    return redeemCodeForAddress(context, 'reset', body, async (proved, owner) =>
      signIn(proved, await replacePassword(proved, owner.id, hash)),
    );
  },
);
