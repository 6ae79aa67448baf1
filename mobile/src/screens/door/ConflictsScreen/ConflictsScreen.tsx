import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConflictsInfiniteQuery } from '../../../api/door.api';
import { EmptyState, PagedList, Panel, Screen } from '../../../components';
import { useDoor } from '../../../hooks/useDoor';
import type { ScreenProps } from '../../../navigations/params';
import { ConflictCard } from './ConflictCard';

export function ConflictsScreen({
  route,
}: ScreenProps<'Conflicts'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const [{ counts, waiting }] = useDoor(id);
  const conflicts = useConflictsInfiniteQuery({ params: { id } });
  const { refetch } = conflicts;

  useEffect(() => void refetch(), [counts?.conflicts, refetch]);

  return (
    <Screen title={t('door.conflicts.title')} scroll={false}>
      <PagedList
        query={conflicts}
        header={
          waiting.length > 0 && (
            <Panel
              tone="warn"
              icon="sync-outline"
              message={t('door.conflicts.waiting', { count: waiting.length })}
            />
          )
        }
        renderItem={(conflict) => <ConflictCard conflict={conflict} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="good"
            title={t('door.conflicts.emptyTitle')}
            message={t('door.conflicts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
