import { z } from 'zod';
import type { Access } from './roles';

/**
 * A WebSocket on which only the server talks. The client opens with
 * `{token}`, which keeps the session out of addresses and proxy logs, and the
 * server answers `{type: 'ready'}` once nothing can be missed.
 */
export interface SocketEndpoint {
  path: string;
  access?: Exclude<Access, 'open'>;
  params?: z.ZodType;
  message: z.ZodType<{ type: string }>;
}

export function defineSocket<const S extends SocketEndpoint>(socket: S): S {
  return socket;
}

export type MessageOf<S extends SocketEndpoint> = z.output<S['message']>;

export const socketGreetingSchema = z.object({ token: z.string().max(200) });
export const SOCKET_READY = { type: 'ready' } as const;

/** A refusal closes the socket with this plus its HTTP status, as in 4401. */
export const SOCKET_REFUSAL_BASE = 4000;
