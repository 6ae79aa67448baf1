import type { PublishedDocument } from '@arengo/contract/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocumentsInfiniteQuery } from '../../../api/documents.api';
import { EmptyState, PagedList, Screen } from '../../../components';
import { itemsOf } from '../../../utils/itemsOf';
import { YearCard } from './YearCard';

const groupOf = ({ type, year }: PublishedDocument): string =>
  `${type} ${year}`;

function onePerGroup(documents: PublishedDocument[]): PublishedDocument[] {
  return [...new Map(documents.map((one) => [groupOf(one), one])).values()];
}

export function TransparencyScreen(): ReactElement {
  const { t } = useTranslation();
  // Large pages, so that the copy kept for offline is usually the whole list.
  const query = useDocumentsInfiniteQuery({ query: { limit: 100 } });
  const all = itemsOf(query.currentData);

  return (
    <Screen title={t('documents.title')} scroll={false}>
      <PagedList
        query={query}
        arrange={onePerGroup}
        sectionOf={({ type }) => t(`documents.types.${type}`)}
        renderItem={(one) => (
          <YearCard
            type={one.type}
            year={one.year}
            documents={all.filter((other) => groupOf(other) === groupOf(one))}
          />
        )}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('documents.emptyTitle')}
            message={t('documents.emptyMessage')}
            action={{
              label: t('common.checkAgain'),
              onPress: query.refetch,
            }}
          />
        }
      />
    </Screen>
  );
}
