import type { ListedPerson } from '@arengo/contract/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useBlockedInfiniteQuery,
  useUnblockPersonMutation,
} from '../../../api/community.api';
import { EmptyState, PagedList, Screen } from '../../../components';
import { showToast } from '../../../helpers/toast';
import { PersonCard } from '../PersonCard';

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const blocked = useBlockedInfiniteQuery();
  const [unblockPerson] = useUnblockPersonMutation();

  async function unblock({ id, name }: ListedPerson): Promise<void> {
    await unblockPerson({ params: { id } }).unwrap();
    showToast(t('community.blocked.unblocked', { name }));
  }

  return (
    <Screen title={t('community.blocked.title')} scroll={false}>
      <PagedList
        query={blocked}
        renderItem={(person) => (
          <PersonCard
            person={person}
            undoLabel={t('community.blocked.unblock')}
            onUndo={() => unblock(person)}
          />
        )}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('community.blocked.emptyTitle')}
            message={t('community.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
