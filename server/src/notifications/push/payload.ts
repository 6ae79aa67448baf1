import type {
  DevicePlatform,
  Notice,
  PushData,
} from '@arengo/contract/notifications';
import { DAY, SECOND } from '@arengo/contract/time';
import type { Context } from '../../platform/context';

export interface Push extends Omit<Notice, 'created_at' | 'read_at'> {
  stale_at: Date;
}

const MAX_PAYLOAD_BYTES = 4096;
// More than a lock screen shows. The inbox has the whole text.
const MAX_BODY_CHARACTERS = 1000;
// Android's push network refuses a longer one.
const MAX_LIFETIME_MS = 28 * DAY;

function itemFor(
  { settings, clock }: Context,
  platform: DevicePlatform,
  { id, kind, topic, title, body, data, stale_at }: Push,
): object {
  const pushData: PushData = { ...data, id, kind, topic };
  const lifetime = Math.min(
    stale_at.getTime() - clock.now().getTime(),
    MAX_LIFETIME_MS,
  );
  // The two shapes in which expo-notifications finds a push's text and data.
  return platform === 'ios'
    ? {
        platform: 1,
        topic: settings.IOS_BUNDLE_ID,
        title,
        message: body,
        sound: 'default',
        push_type: 'alert',
        priority: 'high',
        collapse_id: id,
        expiration: Math.ceil(stale_at.getTime() / SECOND),
        data: { body: pushData },
      }
    : {
        platform: 2,
        data: {
          title,
          message: body,
          channelId: topic,
          tag: id,
          body: JSON.stringify(pushData),
        },
        android: {
          priority: 'high',
          ttl: `${Math.max(Math.ceil(lifetime / SECOND), 0)}s`,
        },
      };
}

/** The gateway writes the JSON anew, and spends six bytes on each of these characters. */
function relayedBytes(item: object): number {
  return Buffer.byteLength(
    JSON.stringify(item).replace(/[<>&\u2028\u2029]/g, '\\u0000'),
  );
}

/** A gorush item without its tokens, its text cut to fit the phone platforms' limit. */
export function payloadFor(
  context: Context,
  platform: DevicePlatform,
  push: Push,
): object {
  const characters = [...push.body];
  for (let kept = MAX_BODY_CHARACTERS; ; kept = Math.floor(kept * 0.8)) {
    const body =
      kept < characters.length
        ? `${characters.slice(0, kept).join('').trimEnd()}…`
        : push.body;
    const item = itemFor(context, platform, { ...push, body });
    if (kept === 0 || relayedBytes(item) <= MAX_PAYLOAD_BYTES) return item;
  }
}
