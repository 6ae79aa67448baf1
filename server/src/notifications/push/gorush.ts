import {
  devicePlatformSchema,
  type DevicePlatform,
} from '@arengo/contract/notifications';
import { SECOND } from '@arengo/contract/time';
import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import type { Settings } from '../../platform/settings';
import { payloadFor, type Push } from './payload';

export type Tokens = Record<DevicePlatform, string[]>;

/** `refused` keeps the token: the cause may be a wrong setting of the gateway. */
export type Fault = 'dead' | 'passing' | 'refused';

interface Item {
  push: Push;
  tokens: string[];
}

export const GATEWAY_TIMEOUT_MS = 15 * SECOND;
const ITEMS_PER_REQUEST = 100;
const TOKENS_PER_ITEM = 500;

const replySchema = z.object({
  counts: z.int(),
  logs: z.array(
    z.object({ type: z.string(), token: z.string(), error: z.string() }),
  ),
});

export function canPushTo(
  settings: Settings,
  platform: DevicePlatform,
): boolean {
  return Boolean(
    settings.PUSH_GATEWAY_URL &&
    (platform === 'android' || settings.IOS_BUNDLE_ID),
  );
}

function faultOf(error: string): Fault {
  if (/^Unregistered$|Requested entity was not found/.test(error))
    return 'dead';
  if (
    /^(TooManyRequests|InternalServerError|ServiceUnavailable|Shutdown)$/.test(
      error,
    )
  )
    return 'passing';
  // Apple's verdicts are single words. Other texts tell of trouble on the way there.
  return /^\w+$|not a valid/.test(error) ? 'refused' : 'passing';
}

function inGroupsOf<Entry>(size: number, entries: Entry[]): Entry[][] {
  return Array.from({ length: Math.ceil(entries.length / size) }, (_, group) =>
    entries.slice(group * size, (group + 1) * size),
  );
}

async function post(
  settings: Settings,
  notifications: object[],
  expectedStatus = 200,
): Promise<unknown> {
  const authorization = settings.PUSH_GATEWAY_AUTHORIZATION;
  const url = new URL(`${settings.PUSH_GATEWAY_URL}/api/push`);
  const options = {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(authorization && { authorization }),
    },
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  };
  // Not `fetch`, whose web streams would add to the garbage of a large broadcast.
  const response = await new Promise<http.IncomingMessage>((resolve, reject) =>
    (url.protocol === 'https:' ? https : http)
      .request(url, options, resolve)
      .on('error', reject)
      .end(JSON.stringify({ notifications })),
  );
  const reply = await text(response);
  if (response.statusCode !== expectedStatus)
    throw new Error(`The push gateway answered ${response.statusCode}.`);
  return JSON.parse(reply);
}

/** Sends nothing: a gateway that is up and takes our key refuses an empty list with a 400. */
export async function probePushGateway(settings: Settings): Promise<void> {
  await post(settings, [], 400);
}

/** Gives the faults by token. */
async function request(
  context: Context,
  platform: DevicePlatform,
  items: Item[],
): Promise<[string, Fault][]> {
  const { settings, log } = context;
  const forAll = (fault: Fault): [string, Fault][] =>
    items.flatMap(({ tokens }) => tokens).map((token) => [token, fault]);
  const reply = await post(
    settings,
    items.map(({ push, tokens }) => ({
      ...payloadFor(context, platform, push),
      tokens,
    })),
  )
    .then(replySchema.parse)
    .catch((err: unknown) => log.warn({ err }, 'push gateway failed'));
  if (!reply) return forAll('passing');
  if (reply.counts === 0) {
    log.warn({ platform }, 'push gateway has this platform turned off');
    return forAll('refused');
  }

  const failures = reply.logs.filter(({ type }) => type === 'failed-push');
  const reasons = failures
    .filter(({ error }) => faultOf(error) !== 'dead')
    // An error may quote the address that was called, which ends in the token.
    .map(({ error }) => error.replace(/https?:\S+/g, '[address]'));
  if (reasons.length > 0)
    log.warn(
      { pushes: reasons.length, reasons: [...new Set(reasons)] },
      'pushes failed',
    );
  return failures.map(({ token, error }) => [token, faultOf(error)]);
}

/** Hands each push to the gateway for its tokens, and gives those that it did not accept. */
export async function handOver(
  context: Context,
  pushes: Map<Push, Tokens>,
): Promise<Map<Push, Map<string, Fault>>> {
  const faults = new Map<Push, Map<string, Fault>>();
  // One platform to a request, since only the reply's count shows that one is turned off.
  const requests = devicePlatformSchema.options.flatMap((platform) => {
    const all = [...pushes].flatMap(([push, byPlatform]) =>
      inGroupsOf(TOKENS_PER_ITEM, byPlatform[platform]).map((tokens) => ({
        push,
        tokens,
      })),
    );
    return inGroupsOf(ITEMS_PER_REQUEST, all).map(async (items) => {
      const met = new Map(await request(context, platform, items));
      if (met.size === 0) return;
      for (const { push, tokens } of items)
        for (const token of tokens) {
          const fault = met.get(token);
          if (fault)
            faults.set(push, (faults.get(push) ?? new Map()).set(token, fault));
        }
    });
  });
  await Promise.all(requests);
  return faults;
}
