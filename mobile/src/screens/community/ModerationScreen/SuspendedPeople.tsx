import type { ListedPerson } from '@arengo/contract/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useLiftSuspensionMutation,
  useSuspendedInfiniteQuery,
} from '../../../api/community.api';
import { EmptyState, PagedList } from '../../../components';
import { showToast } from '../../../helpers/toast';
import { PersonCard } from '../PersonCard';

export function SuspendedPeople(): ReactElement {
  const { t } = useTranslation();
  const suspended = useSuspendedInfiniteQuery();
  const [liftSuspension] = useLiftSuspensionMutation();

  async function lift({ id, name }: ListedPerson): Promise<void> {
    await liftSuspension({ params: { id } }).unwrap();
    showToast(t('community.moderation.lifted', { name }));
  }

  return (
    <PagedList
      query={suspended}
      renderItem={(person) => (
        <PersonCard
          person={person}
          undoLabel={t('community.moderation.lift')}
          onUndo={() => lift(person)}
        />
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('community.moderation.noneSuspendedTitle')}
          message={t('community.moderation.noneSuspendedMessage')}
        />
      }
    />
  );
}
