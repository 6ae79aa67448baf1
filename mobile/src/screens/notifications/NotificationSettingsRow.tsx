import { topicSchema } from '@arengo/contract/accounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useUser } from '../../hooks/useSession';

export function NotificationSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const topicsOn = topicSchema.options
    .filter((topic) => user?.notif_prefs[topic])
    .map((topic) => t(`notifications.topics.${topic}.name`));

  return (
    <ListRow
      icon="notifications-outline"
      title={t('notifications.title')}
      detail={topicsOn.join(', ') || t('notifications.settings.allOff')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
