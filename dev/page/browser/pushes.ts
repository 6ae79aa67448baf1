import { SECOND } from '@arengo/contract/time';
import { button, element, find } from './dom';
import type { Phone } from './phone';
import { ask, keepAsking } from './server';

const DEVICE_TOKEN = 'members-phone';
const SHOWN_FOR_MS = 8 * SECOND;

/** A browser has no push token, so the page plays the phone's system: it holds the token and shows the banners. */
export function showPushes(phone: Phone): void {
  let registeredFor: string | undefined;
  let seen: number | undefined;

  keepAsking(async () => {
    const { items } = await ask<{ items: { title: string; body: string }[] }>(
      `/dev/push?token=${DEVICE_TOKEN}`,
    );
    for (const { title, body } of items.slice(seen ?? items.length)) {
      const banner = button(
        () => {
          banner.remove();
          phone.open('notifications');
        },
        element('b', title),
        body,
      );
      find('.pushes').prepend(banner);
      setTimeout(() => banner.remove(), SHOWN_FOR_MS);
    }
    seen = items.length;

    const token = phone.token();
    if (token && token !== registeredFor) {
      await ask('/me/device-tokens', {
        token,
        body: { token: DEVICE_TOKEN, platform: 'ios' },
      });
      registeredFor = token;
    }
  });
}
