import { requestSignInCode, signInWithCode } from '@arengo/contract/accounts';
import { redeemCodeForAddress, requestCodeForAddress } from './addressCodes';
import { signedOutRoute } from './rateLimits';
import { signIn } from './sessions';

export const requestSignInCodeRoute = signedOutRoute(
  requestSignInCode,
  (context, { body }) => requestCodeForAddress(context, 'sign_in', body.email),
);

export const signInWithCodeRoute = signedOutRoute(
  signInWithCode,
  (context, { body }) => redeemCodeForAddress(context, 'sign_in', body, signIn),
);
