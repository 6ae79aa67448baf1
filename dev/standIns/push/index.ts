import { defineEndpoint, instantSchema } from '@arengo/contract/core';
import type { DevicePlatform } from '@arengo/contract/notifications';
import { route } from '@arengo/server/platform/http/route';
import { fastify } from 'fastify';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { BUNDLE_ID, type StandIn, type StandInOptions } from '../standIn';
import { itemSchema, relay, shownPushSchema, type Item } from './phoneNetworks';

const MAX_ITEMS = 100;
const MAX_ANDROID_TOKENS = 500;
/** Stands for every subscriber of a topic, to whom an Android item with `topic` also goes. */
const EVERYONE = '*';

const requestSchema = z.object({
  notifications: z.array(itemSchema).min(1).max(MAX_ITEMS),
});

const receivedPushSchema = shownPushSchema.extend({
  token: z.string(),
  received_at: instantSchema,
});
export type ReceivedPush = z.infer<typeof receivedPushSchema>;

const listPushes = defineEndpoint({
  method: 'GET',
  path: '/dev/push',
  summary: 'What the push stand-in relayed to phones, oldest first',
  access: 'open',
  query: z.object({ token: z.string().optional() }),
  reply: z.object({ items: z.array(receivedPushSchema) }),
});

interface PushFaults {
  /** Every request gets a 500, as when the gateway's queue is full. */
  queueIsFull?: boolean;
  /** The platform's error for each of these tokens, such as `Unregistered`. */
  tokenErrors?: Record<string, string>;
  /** Its items are dropped without a word. */
  platformOff?: DevicePlatform;
  /** Awaited after a request's pushes are relayed and before it is answered. */
  beforeAnswer?(tokens: string[]): Promise<unknown> | void;
}

export interface PushStandIn extends StandIn {
  received: ReceivedPush[];
  /** When each request came, also those that failed. */
  requestTimes: Date[];
  faults: PushFaults;
}

/** Plays gorush with `core.sync: true` and `log.hide_token: false`, behind a proxy that asks for a key. */
export async function startPushStandIn({
  clock,
}: Pick<StandInOptions, 'clock'>): Promise<PushStandIn> {
  const authorization = `Bearer ${randomUUID()}`;
  const received: ReceivedPush[] = [];

  function send(item: Item): object[] {
    const isAndroid = item.platform === 'android';
    if (isAndroid && item.tokens.length > MAX_ANDROID_TOKENS) return [];
    const relayed = relay(item);
    const received_at = clock.now().toISOString();
    return [
      ...item.tokens,
      ...(isAndroid && item.topic ? [EVERYONE] : []),
    ].flatMap((token) => {
      const result = standIn.faults.tokenErrors?.[token] ?? relayed;
      if (typeof result === 'string')
        return {
          type: 'failed-push',
          platform: item.platform,
          token,
          error: result,
        };
      received.push({ ...result, token, received_at });
      return [];
    });
  }

  const gateway = fastify({ forceCloseConnections: true, bodyLimit: 2 ** 26 });
  gateway.post('/api/push', async ({ headers, body }, reply) => {
    const { faults } = standIn;
    standIn.requestTimes.push(clock.now());
    if (headers.authorization !== authorization) return reply.code(401).send();
    if (faults.queueIsFull) return reply.code(500).send();
    const request = requestSchema.safeParse(body);
    if (!request.success)
      return reply
        .code(400)
        .send({ code: 400, message: request.error.message });

    const items = request.data.notifications.filter(
      ({ platform }) => platform !== faults.platformOff,
    );
    const logs = items.flatMap(send);
    const tokens = items.flatMap((item) => item.tokens);
    await faults.beforeAnswer?.(tokens);
    return { success: 'ok', counts: tokens.length, logs };
  });

  const standIn: PushStandIn = {
    received,
    requestTimes: [],
    faults: {},
    settings: {
      PUSH_GATEWAY_URL: await gateway.listen({ host: '127.0.0.1', port: 0 }),
      PUSH_GATEWAY_AUTHORIZATION: authorization,
      IOS_BUNDLE_ID: BUNDLE_ID,
    },
    routes: [
      route(listPushes, async (_context, { query }) => ({
        items: received.filter(
          ({ token }) =>
            !query.token || token === query.token || token === EVERYONE,
        ),
      })),
    ],
    reset() {
      received.length = 0;
      standIn.requestTimes = [];
      standIn.faults = {};
    },
    stop: () => gateway.close(),
  };
  return standIn;
}
