import type { PushMessage, PushService } from './PushService';

const STATES = {
  granted: 'granted',
  default: 'askable',
  denied: 'denied',
} as const;

/** A page has no token and no schedule. While it is hidden, it can show what its socket brings. */
export function systemPush(): PushService {
  const shown: Notification[] = [];
  const tapHandlers = new Set<(message: PushMessage) => void>();

  return {
    permissionState: async () =>
      STATES[window.Notification?.permission ?? 'denied'],
    requestPermission: async () =>
      void (await Notification.requestPermission()),
    register: async () => null,
    onTokenChange: () => () => {},
    onMessage: () => () => {},
    onTap(handler) {
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
    async show(message) {
      const notification = new Notification(message.title, {
        body: message.body,
      });
      notification.onclick = () => {
        window.focus();
        notification.close();
        tapHandlers.forEach((handler) => handler(message));
      };
      shown.push(notification);
    },
    schedule: async () => {},
    reset: async () => shown.splice(0).forEach((one) => one.close()),
  };
}
