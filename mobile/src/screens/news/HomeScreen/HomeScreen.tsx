import { newsCategorySchema, type NewsCategory } from '@arengo/contract/news';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewsInfiniteQuery } from '../../../api/news.api';
import { Chips, EmptyState, PagedList, Screen } from '../../../components';
import { AreaSlot } from '../../../components/frame/AreaSlot';
import { NewsCard } from './NewsCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<NewsCategory>();
  const news = useNewsInfiniteQuery({ query: { category } });

  const categories = [
    { value: undefined, label: t('news.all') },
    ...newsCategorySchema.options.map((value) => ({
      value,
      label: t(`news.filters.${value}`),
    })),
  ];

  return (
    <Screen title={t('common.appName')} scroll={false}>
      <PagedList
        query={news}
        header={
          <>
            <AreaSlot name="homePanel" />
            <Chips
              label={t('news.filter')}
              options={categories}
              value={category}
              onChange={setCategory}
            />
          </>
        }
        renderItem={(post, index) => (
          <NewsCard post={post} isLead={index === 0} />
        )}
        empty={
          <EmptyState
            icon="newspaper-outline"
            title={t('news.emptyTitle')}
            message={t(category ? 'news.emptyCategory' : 'news.emptyMessage')}
            action={
              category
                ? {
                    label: t('news.showAll'),
                    onPress: () => setCategory(undefined),
                  }
                : { label: t('common.checkAgain'), onPress: news.refetch }
            }
          />
        }
      />
    </Screen>
  );
}
