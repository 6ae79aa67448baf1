import { quietHoursEnd } from '@arengo/contract/notifications';
import { after } from '@arengo/contract/time';
import { inArray, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { deviceTokens } from '../tables';
import { nextTry } from '../timing';
import { GATEWAY_TIMEOUT_MS, canPushTo, handOver, type Device } from './gorush';
import type { Push } from './payload';
import type { PushState } from './pushState';

export interface Recipient {
  /** Undefined once the notice has been read, or is no longer true. */
  push: Push | undefined;
  topicIsOn: boolean;
  keepsQuietHours: boolean;
  devices: Device[];
  /** The devices that earlier tries reached. */
  reached: number[];
  failures: number;
}

export interface Outcome {
  state: PushState;
  reached: number[];
  /** Set while there is more to do. */
  dueAt?: Date;
}

/** A column beside `users`. As a subquery it always goes by the index, where a join may read the whole table. */
export const devicesOfUser = sql<Device[]>`array_to_json(array(
  select device from (
    select id, platform, token from ${deviceTokens} where ${deviceTokens.user_seq} = ${users.seq}
  ) device))`;

/** Claimed work falls due again at this time, so that a killed server loses none. */
export function endOfClaim(now: Date): Date {
  return after(now, 2 * GATEWAY_TIMEOUT_MS);
}

/** Applies the rules of every push, personal or broadcast, and gives each recipient's outcome in order. */
export async function pushTo(
  context: Context,
  recipients: Recipient[],
): Promise<Outcome[]> {
  const { db, clock, settings } = context;
  const now = clock.now();
  const morning = quietHoursEnd(now, settings.TIME_ZONE);
  const outgoing = new Map<Push, Device[]>();

  function sendOrSayWhyNot(person: Recipient): PushState | undefined {
    const { push, reached } = person;
    const devices = person.devices.filter(
      ({ id, platform }) =>
        canPushTo(settings, platform) && !reached.includes(id),
    );
    if (!person.topicIsOn) return 'topic_off';
    if (devices.length === 0) return 'no_device';
    if (!push) return 'unneeded';
    if (push.stale_at.getTime() <= now.getTime())
      return person.failures > 0 ? 'failed' : 'unneeded';
    if (morning && person.keepsQuietHours && push.quiet_hours === 'wait')
      return 'held';
    if (!outgoing.get(push)?.push(...devices)) outgoing.set(push, devices);
    return undefined;
  }

  const unsent = recipients.map(sendOrSayWhyNot);
  const faults = await handOver(context, outgoing);
  const dead = [...faults]
    .filter(([, fault]) => fault === 'dead')
    .map(([{ id }]) => id);
  if (dead.length > 0)
    await db.delete(deviceTokens).where(inArray(deviceTokens.id, dead));

  return recipients.map(({ devices, failures, reached: earlier }, index) => {
    const whyNot = unsent[index];
    const reached = devices
      .filter(
        (device) =>
          earlier.includes(device.id) ||
          (!whyNot &&
            canPushTo(settings, device.platform) &&
            !faults.has(device)),
      )
      .map(({ id }) => id);
    const met = devices.map((device) => faults.get(device));
    if (whyNot === 'held') return { state: 'held', reached, dueAt: morning };
    if (met.includes('passing'))
      return {
        state: 'retrying',
        reached,
        dueAt: nextTry(clock.now(), failures),
      };
    if (reached.length > 0) return { state: 'handed', reached };
    return {
      state: whyNot ?? (met.includes('refused') ? 'failed' : 'no_device'),
      reached,
    };
  });
}
