import { fullName } from '@arengo/contract/accounts';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMovementQuery } from '../../../api/movement.api';
import { ListGroup, ListRow, Screen, Text } from '../../../components';
import { useUser } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigations/params';
import { LanguageRow } from '../../more/MoreScreen/LanguageRow';
import { SignOutRow } from '../../more/MoreScreen/SignOutRow';
import { NotificationSettingsRow } from '../../notifications/NotificationSettingsRow';
import { PermissionBanner } from '../../notifications/PermissionBanner';
import { MovementContacts } from '../MovementContacts';
import { MarketingConsentRow } from './MarketingConsentRow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const { data: movement } = useMovementQuery();
  if (!user) return null;

  return (
    <Screen title={t('settings.title')}>
      <PermissionBanner />

      <ListGroup title={t('settings.groups.account')}>
        <ListRow
          icon="person-outline"
          title={t('settings.profile.title')}
          detail={`${fullName(user)} · @${user.username}`}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon="key-outline"
          title={t(`settings.password.${user.has_password ? 'change' : 'set'}`)}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>

      <ListGroup title={t('settings.groups.preferences')}>
        <NotificationSettingsRow />
        <LanguageRow />
      </ListGroup>

      <ListGroup title={t('settings.groups.privacy')}>
        <MarketingConsentRow />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.notice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          icon="download-outline"
          title={t('privacy.export.title')}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          danger
          icon="trash-outline"
          title={t('privacy.delete.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>

      {movement && <MovementContacts movement={movement} />}

      <ListGroup>
        <SignOutRow />
      </ListGroup>

      <Text variant="caption" color="muted" centered>
        {t('more.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
