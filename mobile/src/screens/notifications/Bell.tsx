import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useUser } from '../../hooks/useSession';
import { useUnreadCount } from './useUnreadCount';

export function Bell(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  if (!useUser()) return null;

  return (
    <IconButton
      icon="notifications-outline"
      label={
        count > 0
          ? t('notifications.bell', { count })
          : t('notifications.title')
      }
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
