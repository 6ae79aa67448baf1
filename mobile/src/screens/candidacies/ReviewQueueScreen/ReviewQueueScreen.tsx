import type { QueueFilter } from '@arengo/contract/candidacies';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewQueueInfiniteQuery } from '../../../api/candidacies.api';
import { EmptyState, PagedList, Screen } from '../../../components';
import { QueueCard } from './QueueCard';
import { QueueFilters } from './QueueFilters';

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<QueueFilter>({});
  const queue = useReviewQueueInfiniteQuery({ query: filter });
  const isFiltered = Boolean(filter.status ?? filter.election_type);
  const lack = isFiltered ? 'noMatch' : 'nothing';

  return (
    <Screen title={t('candidacies.queue.title')} scroll={false}>
      <PagedList
        query={queue}
        header={<QueueFilters value={filter} onChange={setFilter} />}
        renderItem={(candidacy) => <QueueCard candidacy={candidacy} />}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={t(`candidacies.queue.${lack}.title`)}
            message={t(`candidacies.queue.${lack}.message`)}
            action={{
              label: t(`candidacies.queue.${lack}.action`),
              onPress: () => (isFiltered ? setFilter({}) : queue.refetch()),
            }}
          />
        }
      />
    </Screen>
  );
}
