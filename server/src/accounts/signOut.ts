import { signOut } from '@arengo/contract/accounts';
import { eq } from 'drizzle-orm';
import { route } from '../platform/http/route';
import { endSessions } from './sessions';
import { sessions } from './tables';

export const signOutRoute = route(signOut, (context, { caller }) =>
  endSessions(context, caller.id, eq(sessions.id, caller.sessionId)),
);
