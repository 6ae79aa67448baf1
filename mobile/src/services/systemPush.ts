import { topicSchema, type Topic } from '@arengo/contract/accounts';
import { devicePlatformSchema } from '@arengo/contract/notifications';
import { SECOND } from '@arengo/contract/time';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n';
import { keyOf } from '../notices/messages';
import {
  messageDataSchema,
  type PushMessage,
  type PushService,
} from './PushService';

const POP_UP: Topic[] = ['events', 'news'];
// iOS rounds a time down to its second, and refuses one that is not ahead.
const SHORTEST_WAIT = 2 * SECOND;

/** Doing it again only renames them, to the reader's language. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const topic of topicSchema.options)
    await Notifications.setNotificationChannelAsync(topic, {
      name: i18n.t(`notifications.topics.${topic}.name`),
      description: i18n.t(`notifications.topics.${topic}.detail`),
      importance: POP_UP.includes(topic) ? HIGH : DEFAULT,
    });
}

function passOn(
  { request }: Notifications.Notification,
  handler: (message: PushMessage) => void,
): void {
  const { title, body } = request.content;
  const { data } = messageDataSchema.safeParse(request.content.data);
  if (data) handler({ title: title ?? '', body: body ?? '', data });
}

async function handOver(
  { title, body, data }: PushMessage,
  at?: number,
): Promise<void> {
  const channelId = data.topic;
  await Notifications.scheduleNotificationAsync({
    identifier: keyOf(data),
    content: { title, body, data, sound: true },
    trigger: at
      ? {
          channelId,
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
        }
      : { channelId },
  });
}

/** Uses the platform's own token, so nothing passes through a relay. */
export function systemPush(): PushService {
  let lastToken: string | undefined;
  let tokenGivenUp: Promise<void> | undefined;

  Notifications.setNotificationHandler({
    // The open app has its toast. A test is there to try the system's banner too.
    async handleNotification({ request }) {
      const isTest = request.content.data?.kind === 'test';
      return {
        shouldShowBanner: isTest,
        shouldShowList: isTest,
        shouldPlaySound: isTest,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async permissionState() {
      const { status, granted, canAskAgain } =
        await Notifications.getPermissionsAsync();
      if (status === 'granted') return 'granted';
      // Android says `denied` even before it has asked.
      return canAskAgain && !granted ? 'askable' : 'denied';
    },

    async requestPermission() {
      await createChannels();
      await Notifications.requestPermissionsAsync();
    },

    openSystemSettings: () => Linking.openSettings(),

    async register() {
      await Promise.all([createChannels(), tokenGivenUp]);
      // It fails in Expo Go, and in a build without the movement's push credentials.
      const given = await Notifications.getDevicePushTokenAsync().catch(
        () => null,
      );
      if (!given) return null;
      lastToken = given.data as string;
      return {
        token: lastToken,
        platform: devicePlatformSchema.parse(given.type),
      };
    },

    onTokenChange(handler) {
      try {
        const listening = Notifications.addPushTokenListener(({ data }) => {
          // The system also reports the answer to each `register`.
          if (data === lastToken) return;
          lastToken = data;
          handler();
        });
        return () => listening.remove();
      } catch {
        // Expo Go on Android.
        return () => {};
      }
    },

    onMessage(handler) {
      const listening = Notifications.addNotificationReceivedListener(
        (notification) => passOn(notification, handler),
      );
      return () => listening.remove();
    },

    onTap(handler) {
      function take(tap: Notifications.NotificationResponse | null): void {
        if (!tap) return;
        Notifications.clearLastNotificationResponse();
        passOn(tap.notification, handler);
      }
      const listening =
        Notifications.addNotificationResponseReceivedListener(take);
      take(Notifications.getLastNotificationResponse());
      return () => listening.remove();
    },

    async show(message) {
      await createChannels();
      await handOver(message);
    },

    async schedule(messages) {
      const wanted = messages.map(({ data }) => keyOf(data));
      for (const {
        identifier,
      } of await Notifications.getAllScheduledNotificationsAsync())
        if (!wanted.includes(identifier))
          await Notifications.cancelScheduledNotificationAsync(identifier);
      if (messages.length > 0) await createChannels();
      for (const message of messages)
        if (message.at > Date.now())
          await handOver(
            message,
            Math.max(message.at, Date.now() + SHORTEST_WAIT),
          );
    },

    async reset() {
      // Not awaited: Android needs the network for it, and refuses if it has no token.
      tokenGivenUp = Notifications.unregisterForNotificationsAsync().catch(
        () => {},
      );
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
