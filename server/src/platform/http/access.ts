import {
  problems,
  rolesAllow,
  type Access,
  type Role,
} from '@arengo/contract/core';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { Refusal } from '../refusal';

/** Who is asking, read afresh at each request. */
export interface Caller {
  id: string;
  roles: Role[];
  sessionId: string;
  /** Whether the session came through the back office's two-step sign-in. */
  opensOffice: boolean;
}

export type Authenticate = (
  context: Context,
  token: string,
) => Promise<Caller | undefined>;

/** Published to when a session ends or its person's roles change, so that its sockets check again. */
export const callerTopic = (userId: string): string => `caller:${userId}`;

export function bearerToken({ headers }: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

export function admit(
  caller: Caller | undefined,
  path: string,
  access: Access,
): Caller {
  if (!caller) throw new Refusal(problems.session_invalid);
  if (
    !rolesAllow(caller.roles, access) ||
    (path.startsWith('/admin/') && !caller.opensOffice)
  ) {
    throw new Refusal(problems.forbidden);
  }
  return caller;
}
