import { signInWithPassword } from '@arengo/contract/accounts';
import { withCredentials } from './passwords';
import { signedOutRoute } from './rateLimits';
import { signIn } from './sessions';

export const signInWithPasswordRoute = signedOutRoute(
  signInWithPassword,
  (context, { body }) => withCredentials(context, body, signIn),
);
