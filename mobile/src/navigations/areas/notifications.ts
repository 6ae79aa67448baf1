import { INBOX } from '../../notices/kinds';
import { Bell } from '../../screens/notifications/Bell';
import { InboxScreen } from '../../screens/notifications/InboxScreen/InboxScreen';
import { NoticeKeeper } from '../../screens/notifications/NoticeKeeper';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen/NotificationSettingsScreen';
import type { Area } from '../Area';

export type NotificationsParams = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationsArea: Area<NotificationsParams> = {
  screens: {
    Inbox: { component: InboxScreen, path: INBOX },
    NotificationSettings: {
      component: NotificationSettingsScreen,
      path: 'settings/notifications',
    },
  },
  headerAction: Bell,
  background: NoticeKeeper,
};
