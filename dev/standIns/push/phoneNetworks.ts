import { devicePlatformSchema } from '@arengo/contract/notifications';
import { z } from 'zod';
import { BUNDLE_ID } from '../standIn';

const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;
const MAX_TTL_SECONDS = 28 * 24 * 3600;

export const itemSchema = z.object({
  tokens: z.array(z.string()),
  platform: z
    .literal([1, 2])
    .transform((code) => (code === 1 ? 'ios' : 'android')),
  topic: z.string().optional(),
  title: z.string().optional(),
  message: z.string().optional(),
  sound: z.string().optional(),
  push_type: z.string().optional(),
  collapse_id: z.string().optional(),
  expiration: z.int().optional(),
  data: z.record(z.string(), z.unknown()).default({}),
  android: z
    .object({
      ttl: z
        .string()
        .regex(/^\d+s$/)
        .optional(),
    })
    .optional(),
});
export type Item = z.infer<typeof itemSchema>;

export const shownPushSchema = z.object({
  platform: devicePlatformSchema,
  title: z.string(),
  body: z.string(),
  data: z.record(z.string(), z.unknown()),
  /** A later push with the same one replaces this on the phone. */
  collapse_id: z.string().optional(),
  channel: z.string().optional(),
});
export type ShownPush = z.infer<typeof shownPushSchema>;

// Go's encoder, which the gateway uses, escapes these characters.
const bytesOf = (payload: object): number =>
  Buffer.byteLength(
    JSON.stringify(payload).replace(/[<>&\u2028\u2029]/g, '\\u003c'),
  );

function viaApple({
  title = '',
  message = '',
  sound,
  data,
  collapse_id = '',
  ...item
}: Item): ShownPush | string {
  if (item.topic !== BUNDLE_ID)
    return item.topic ? 'TopicDisallowed' : 'MissingTopic';
  if (item.push_type !== 'alert') return 'InvalidPushType';
  if (Buffer.byteLength(collapse_id) > MAX_COLLAPSE_ID_BYTES)
    return 'BadCollapseId';
  if (
    bytesOf({ aps: { alert: { title, body: message }, sound }, ...data }) >
    MAX_PAYLOAD_BYTES
  )
    return 'PayloadTooLarge';
  return {
    platform: 'ios',
    title,
    body: message,
    // The app sees custom data only if it is an object under this name.
    data: shownPushSchema.shape.data.catch({}).parse(data.body),
    collapse_id,
  };
}

function viaGoogle({
  data,
  android,
  title,
  message,
}: Item): ShownPush | string {
  if (bytesOf(data) > MAX_PAYLOAD_BYTES) return 'Android message is too big';
  if (parseInt(android?.ttl ?? '0') > MAX_TTL_SECONDS)
    return 'Invalid value at message.android.ttl';
  // The system draws such a push itself, and the app gets none of its data.
  if (title || message)
    return {
      platform: 'android',
      title: title ?? '',
      body: message ?? '',
      data: {},
    };
  const fields = z.record(z.string(), z.string().catch('')).parse(data);
  return {
    platform: 'android',
    title: fields.title ?? '',
    body: fields.message ?? '',
    data: JSON.parse(fields.body || '{}') as ShownPush['data'],
    collapse_id: fields.tag,
    channel: fields.channelId,
  };
}

/** What the app on the phone would be given, or the error with which its platform refuses the item. */
export function relay(item: Item): ShownPush | string {
  return item.platform === 'ios' ? viaApple(item) : viaGoogle(item);
}
