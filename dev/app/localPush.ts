import { listMyCandidacies } from '@arengo/contract/candidacies';
import { listThreads } from '@arengo/contract/community';
import { getMe } from '@arengo/contract/accounts';
import type { Page } from '@arengo/contract/core';
import { listEvents } from '@arengo/contract/events';
import { listNews } from '@arengo/contract/news';
import { SECOND } from '@arengo/contract/time';
import type { CallApi } from '../../mobile/src/api/callApi';
import type {
  PermissionState,
  PushMessage,
  PushService,
} from '../../mobile/src/services/PushService';
import { fixedId } from './fixedApi/content';

const PAUSE = 10 * SECOND;

/** Each is about the first record of its list. */
const SCRIPT = [
  {
    topic: 'events',
    kind: 'event_new',
    list: listEvents,
    idName: 'event_id',
    title: 'A new event',
    body: 'Booking is open, and seats are limited.',
  },
  {
    topic: 'news',
    kind: 'news_important',
    list: listNews,
    idName: 'post_id',
    title: 'An announcement',
    body: 'The national council has issued a statement.',
  },
  {
    topic: 'community',
    kind: 'thread_reply',
    list: listThreads,
    idName: 'thread_id',
    title: 'New reply',
    body: 'Someone has answered in your discussion.',
  },
  {
    topic: 'candidacy',
    kind: 'candidacy_status',
    list: listMyCandidacies,
    idName: 'candidacy_id',
    title: 'Your application has news',
    body: 'Open it to see what has changed.',
  },
] as const;

/** After a launch or sign-in, plays one message on each topic that is on. It touches nothing on the phone. */
export function localPush(
  call: CallApi,
  permission: PermissionState,
): PushService {
  async function play(
    { topic, kind, list, idName, ...words }: (typeof SCRIPT)[number],
    handler: (message: PushMessage) => void,
  ): Promise<void> {
    const { notif_prefs } = await call(getMe, undefined);
    if (permission !== 'granted' || !notif_prefs[topic]) return;
    const listed: Page<{ id: string }> | null = await call(
      list,
      undefined,
    ).catch(() => null);
    // New at each run, since the app shows a message only once.
    const id = fixedId(Math.floor(Date.now() / SECOND));
    handler({
      ...words,
      data: { id, kind, topic, [idName]: listed?.items[0]?.id ?? id },
    });
  }

  return {
    permissionState: async () => permission,
    requestPermission: async () => void (permission = 'granted'),
    register: async () => ({ token: 'local-push', platform: 'android' }),
    onMessage(handler) {
      const timers = SCRIPT.map((line, place) =>
        setTimeout(
          () => play(line, handler).catch(console.warn),
          (place + 1) * PAUSE,
        ),
      );
      return () => timers.forEach(clearTimeout);
    },
    onTokenChange: () => () => {},
    onTap: () => () => {},
    show: async () => {},
    schedule: async () => {},
    reset: async () => {},
  };
}
