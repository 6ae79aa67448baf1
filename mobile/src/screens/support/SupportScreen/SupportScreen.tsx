import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMovementQuery } from '../../../api/movement.api';
import { useSupportTicketsInfiniteQuery } from '../../../api/support.api';
import { Button, EmptyState, PagedList, Screen } from '../../../components';
import { useUser } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigations/params';
import { MovementContacts } from '../../settings/MovementContacts';
import { RequestCard } from './RequestCard';

export function SupportScreen({
  navigation,
}: ScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { data: movement } = useMovementQuery();
  const tickets = useSupportTicketsInfiniteQuery(undefined, { skip: !user });

  const invitation = (
    <EmptyState
      icon="help-buoy-outline"
      title={t('support.emptyTitle')}
      message={t(user ? 'support.emptyMessage' : 'support.signInFirst')}
    />
  );

  return (
    <Screen
      title={t('support.title')}
      scroll={!user}
      footer={
        <Button
          write
          icon="create-outline"
          label={t('support.write')}
          onPress={() => navigation.navigate('NewSupportRequest')}
        />
      }
    >
      {user ? (
        <PagedList
          query={tickets}
          sectionOf={() => t('support.yourRequests')}
          renderItem={(ticket) => <RequestCard ticket={ticket} />}
          empty={invitation}
        />
      ) : (
        <>
          {invitation}
          {movement && <MovementContacts movement={movement} />}
        </>
      )}
    </Screen>
  );
}
