import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportedPostsInfiniteQuery } from '../../../api/community.api';
import { EmptyState, PagedList } from '../../../components';
import { ReportedCard } from './ReportedCard';

export function ReportedPosts(): ReactElement {
  const { t } = useTranslation();
  const reported = useReportedPostsInfiniteQuery();
  return (
    <PagedList
      query={reported}
      renderItem={(post) => <ReportedCard post={post} />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="good"
          title={t('community.moderation.emptyTitle')}
          message={t('community.moderation.emptyMessage')}
          action={{
            label: t('common.checkAgain'),
            onPress: () => reported.refetch(),
          }}
        />
      }
    />
  );
}
