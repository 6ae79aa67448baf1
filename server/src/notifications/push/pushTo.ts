import { quietHoursEnd } from '@arengo/contract/notifications';
import { after } from '@arengo/contract/time';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { deviceTokens } from '../tables';
import { nextTry } from '../timing';
import {
  GATEWAY_TIMEOUT_MS,
  canPushTo,
  handOver,
  type Fault,
  type Tokens,
} from './gorush';
import type { Push } from './payload';
import type { PushState } from './pushState';

/** People whom the rules treat alike may share one. */
export interface Recipient {
  /** Undefined once the notice has been read, or is no longer true. */
  push: Push | undefined;
  topicIsOn: boolean;
  keepsQuietHours: boolean;
  /** The devices that earlier tries reached. */
  reached: number[];
  failures: number;
}

export interface Device extends Pick<
  typeof deviceTokens.$inferSelect,
  'id' | 'platform' | 'token'
> {
  /** The key of its recipient. */
  owner: number;
}

export interface Devices {
  forEach(visit: (device: Device) => void): void;
}

/** By the recipients' keys. */
interface Outcomes {
  states: Map<number, PushState>;
  /** These two have only those for whom there is more to do. */
  dueAt: Map<number, Date>;
  reached: Map<number, number[]>;
}

/** A person stands where the first of their devices does in this order. */
const PRECEDENCE: PushState[] = [
  'held',
  'retrying',
  'handed',
  'topic_off',
  'unneeded',
  'failed',
  'no_device',
];

const STATE_AFTER: Record<Fault, PushState> = {
  passing: 'retrying',
  refused: 'failed',
  dead: 'no_device',
};

/** Claimed work falls due again at this time, so that a killed server loses none. */
export function endOfClaim(now: Date): Date {
  return after(now, 2 * GATEWAY_TIMEOUT_MS);
}

/** Applies the rules of every push, personal or broadcast. */
export async function pushTo(
  context: Context,
  recipients: Map<number, Recipient>,
  devices: Devices,
): Promise<Outcomes> {
  const { db, clock, settings } = context;
  const now = clock.now();
  const morning = quietHoursEnd(now, settings.TIME_ZONE);

  function pushOrWhyNot({ id, platform, owner }: Device): Push | PushState {
    const person = recipients.get(owner);
    if (!person || !canPushTo(settings, platform)) return 'no_device';
    const { push } = person;
    if (person.reached.includes(id)) return 'handed';
    if (!person.topicIsOn) return 'topic_off';
    if (!push) return 'unneeded';
    if (push.stale_at.getTime() <= now.getTime())
      return person.failures > 0 ? 'failed' : 'unneeded';
    if (morning && person.keepsQuietHours && push.quiet_hours === 'wait')
      return 'held';
    return push;
  }

  const outgoing = new Map<Push, Tokens>();
  devices.forEach((device) => {
    const push = pushOrWhyNot(device);
    if (typeof push === 'string') return;
    if (!outgoing.has(push)) outgoing.set(push, { ios: [], android: [] });
    outgoing.get(push)?.[device.platform].push(device.token);
  });
  const faults = await handOver(context, outgoing);

  const dead = new Set<number>();
  function stateOf(device: Device): PushState {
    const push = pushOrWhyNot(device);
    if (typeof push === 'string') return push;
    const fault = faults.get(push)?.get(device.token);
    if (fault === 'dead') dead.add(device.id);
    return fault ? STATE_AFTER[fault] : 'handed';
  }

  const states = new Map<number, PushState>();
  recipients.forEach(({ topicIsOn }, key) =>
    states.set(key, topicIsOn ? 'no_device' : 'topic_off'),
  );
  devices.forEach((device) => {
    const state = stateOf(device);
    const soFar = states.get(device.owner);
    if (soFar && PRECEDENCE.indexOf(state) < PRECEDENCE.indexOf(soFar))
      states.set(device.owner, state);
  });
  if (dead.size > 0)
    await db.delete(deviceTokens).where(inArray(deviceTokens.id, [...dead]));

  const dueAt = new Map<number, Date>();
  recipients.forEach(({ failures }, key) => {
    const state = states.get(key);
    if (state === 'held' && morning) dueAt.set(key, morning);
    if (state === 'retrying') dueAt.set(key, nextTry(clock.now(), failures));
  });
  const reached = new Map<number, number[]>();
  devices.forEach((device) => {
    const { id, owner } = device;
    if (dueAt.has(owner) && stateOf(device) === 'handed')
      reached.set(owner, [...(reached.get(owner) ?? []), id]);
  });
  return { states, dueAt, reached };
}
