import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen/ChangePasswordScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen/EditProfileScreen';
import { PrivacyNoticeScreen } from '../../screens/settings/PrivacyNoticeScreen/PrivacyNoticeScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen/SettingsScreen';
import type { Area } from '../Area';

export type SettingsParams = {
  Settings: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  PrivacyNotice: undefined;
};

export const settingsArea: Area<SettingsParams> = {
  screens: {
    Settings: { component: SettingsScreen, path: 'settings' },
    EditProfile: { component: EditProfileScreen, path: 'settings/profile' },
    ChangePassword: {
      component: ChangePasswordScreen,
      path: 'settings/password',
    },
    PrivacyNotice: {
      component: PrivacyNoticeScreen,
      path: 'privacy',
      access: 'open',
    },
  },
  more: [
    {
      group: 'movement',
      icon: 'shield-checkmark-outline',
      label: 'settings.notice.title',
      screen: 'PrivacyNotice',
    },
    {
      group: 'account',
      icon: 'settings-outline',
      label: 'settings.title',
      screen: 'Settings',
    },
  ],
};
