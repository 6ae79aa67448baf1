import type { Area } from '../Area';

export type NotificationsParams = Record<never, never>;

export const notificationsArea: Area<NotificationsParams> = {
  screens: {},
};
