import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountsParams } from './areas/accounts';
import type { CandidaciesParams } from './areas/candidacies';
import type { CommunityParams } from './areas/community';
import type { DocumentsParams } from './areas/documents';
import type { DoorParams } from './areas/door';
import type { EventsParams } from './areas/events';
import type { MembershipParams } from './areas/membership';
import type { NewsParams } from './areas/news';
import type { NotificationsParams } from './areas/notifications';
import type { PrivacyParams } from './areas/privacy';
import type { SettingsParams } from './areas/settings';
import type { SupportParams } from './areas/support';

export type TabParams = {
  Home: undefined;
  Events: { view?: 'upcoming' | 'tickets' } | undefined;
  Card: undefined;
  Community: undefined;
  More: undefined;
};
export type TabName = keyof TabParams;

type FrameParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Welcome: undefined;
};

export type StackParams = FrameParams &
  AccountsParams &
  CandidaciesParams &
  CommunityParams &
  DocumentsParams &
  DoorParams &
  EventsParams &
  MembershipParams &
  NewsParams &
  NotificationsParams &
  PrivacyParams &
  SettingsParams &
  SupportParams;
export type ScreenName = keyof StackParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's interface
    interface RootParamList extends StackParams {}
  }
}
