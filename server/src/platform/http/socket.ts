import {
  SOCKET_READY,
  SOCKET_REFUSAL_BASE,
  problems,
  socketGreetingSchema,
  type MessageOf,
  type SocketEndpoint,
} from '@arengo/contract/core';
import { SECOND } from '@arengo/contract/time';
import { once } from 'node:events';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import type { Context } from '../context';
import { LIVE_GAP } from '../live';
import { Refusal } from '../refusal';
import { admit, bearerToken, callerTopic, type Caller } from './access';
import { asRefusal } from './errors';
import { parsePart } from './parse';
import type { Route, Sendable } from './route';

const GREETING_TIMEOUT_MS = 10 * SECOND;
const HEARTBEAT_MS = 30 * SECOND;
const SERVICE_RESTART = 1012;

export interface Connection<S extends SocketEndpoint> {
  caller: Caller;
  params: z.output<S['params']>;
  send(message: Sendable<MessageOf<S>>): void;
  /** Listens to a live topic, one message at a time, until the socket closes. */
  follow<Message>(
    topic: string,
    listener: (message: Message) => void | Promise<void>,
  ): void;
  /** Repeats a step, in turn with the messages, until the socket closes. */
  every(intervalMs: number, step: () => unknown): void;
}

async function readGreeting(socket: WebSocket): Promise<string> {
  try {
    const [data] = await once(socket, 'message', {
      signal: AbortSignal.timeout(GREETING_TIMEOUT_MS),
    });
    return socketGreetingSchema.parse(JSON.parse(String(data))).token;
  } catch {
    throw new Refusal(problems.unreadable_request);
  }
}

/** `open` checks what the caller may see, throwing a refusal if nothing, and follows its topics. */
export function socketRoute<S extends SocketEndpoint>(
  endpoint: S,
  open: (context: Context, connection: Connection<S>) => void | Promise<void>,
): Route {
  return (http, context) =>
    // Open to upgrade only: a browser can't set a header, so its session comes in the first message.
    http.get(
      endpoint.path,
      { websocket: true, config: { access: 'open' }, schema: { hide: true } },
      (socket, request) => {
        let turn = Promise.resolve();
        const inTurn = (step: () => unknown): void => {
          turn = turn
            .then(async () => {
              if (socket.readyState === socket.OPEN) await step();
            })
            .catch((thrown: unknown) => {
              const { problem } = asRefusal(thrown, request);
              socket.close(SOCKET_REFUSAL_BASE + problem.status, problem.code);
            });
        };
        const send = (message: unknown): void =>
          socket.send(JSON.stringify(message));
        const follow = <Message>(
          topic: string,
          listener: (message: Message) => unknown,
        ): void => {
          if (socket.readyState !== socket.OPEN) return;
          socket.once(
            'close',
            context.live.subscribe<Message>(topic, (message) =>
              inTurn(() => listener(message)),
            ),
          );
        };

        const every = (intervalMs: number, step: () => unknown): void => {
          if (socket.readyState !== socket.OPEN) return;
          const timer = setInterval(() => inTurn(step), intervalMs);
          socket.once('close', () => clearInterval(timer));
        };

        const greeting = bearerToken(request) ?? readGreeting(socket);
        const checkSession = async (): Promise<Caller> =>
          admit(
            await http.authenticate(context, await greeting),
            endpoint.path,
            endpoint.access ?? 'signed_in',
          );

        inTurn(async () => {
          const caller = await checkSession();
          const params =
            endpoint.params &&
            parsePart(endpoint.params, request.params, 'params', 'en');
          follow(callerTopic(caller.id), checkSession);
          // The client fills the gap when it reconnects.
          follow(LIVE_GAP, () => socket.close(SERVICE_RESTART));
          await open(context, {
            caller,
            params: params as Connection<S>['params'],
            send,
            follow,
            every,
          });
          send(SOCKET_READY);
        });

        let answered = true;
        socket.on('pong', () => (answered = true));
        every(HEARTBEAT_MS, () => {
          if (!answered) return socket.terminate();
          answered = false;
          socket.ping();
          return checkSession();
        });
      },
    );
}
