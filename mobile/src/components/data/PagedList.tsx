import type { Page } from '@arengo/contract/core';
import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { useShownQuery, type ShownQuery } from '../../hooks/useShownQuery';
import { itemsOf } from '../../utils/itemsOf';
import { SectionTitle } from '../basics/SectionTitle';
import { Button } from '../controls/Button';
import { FAB_CLEARANCE } from '../controls/Fab';
import { ErrorState } from '../feedback/ErrorState';
import { Skeleton } from '../feedback/Skeleton';
import { usePullToRefresh } from '../frame/usePullToRefresh';

export interface PagedQuery<Item> extends ShownQuery<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(options?: { refetchCachedPages: boolean }): unknown;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  empty: ReactElement;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** Filters or sorts the loaded items. */
  arrange?: (items: Item[]) => Item[];
  /** A title goes above each run of items that share it. */
  sectionOf?: (item: Item) => string;
  /** Rows from edge to edge with no gaps, in place of cards. */
  flush?: boolean;
  clearsFab?: boolean;
}

// A reload fetches every loaded page again, one after the other.
const MOST_PAGES_RELOADED = 3;

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  arrange,
  sectionOf,
  flush,
  clearsFab,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);
  const refreshControl = usePullToRefresh(() =>
    query.refetch({ refetchCachedPages: false }),
  );
  const data = useShownQuery(
    query,
    (query.currentData?.pages.length ?? 0) <= MOST_PAGES_RELOADED,
  );
  const items = useMemo(
    () => (arrange ? arrange(itemsOf(data)) : itemsOf(data)),
    [arrange, data],
  );
  const hasMore = data !== undefined && query.hasNextPage;

  function drawItem(item: Item, index: number): ReactElement {
    const section = sectionOf?.(item);
    const previous = items[index - 1];
    const startsSection = !previous || section !== sectionOf?.(previous);
    return (
      <>
        {section && startsSection ? (
          <View
            style={[styles.section, flush && index > 0 && styles.afterRows]}
          >
            <SectionTitle>{section}</SectionTitle>
          </View>
        ) : null}
        <View style={!flush && styles.block}>{renderItem(item, index)}</View>
      </>
    );
  }

  function drawWithoutItems(): ReactNode {
    if (data) return hasMore ? null : empty;
    if (!query.error || query.isFetching) return <Skeleton />;
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }

  const more = query.isFetching ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
    />
  ) : (
    <Button
      compact
      variant="soft"
      label={t('common.loadMore')}
      onPress={() => query.fetchNextPage()}
    />
  );

  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => drawItem(item, index)}
      ListHeaderComponent={
        header ? <View style={styles.block}>{header}</View> : null
      }
      ListEmptyComponent={
        <View style={styles.state}>{drawWithoutItems()}</View>
      }
      ListFooterComponent={
        hasMore ? <View style={styles.more}>{more}</View> : null
      }
      onEndReached={() => {
        if (hasMore && !query.isFetching && !query.error) query.fetchNextPage();
      }}
      onEndReachedThreshold={1.5}
      windowSize={9}
      // Android would close a row's sheet once the keyboard pushed that row out of view.
      removeClippedSubviews={false}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        clearsFab && { paddingBottom: FAB_CLEARANCE },
      ]}
    />
  );
}

const GAP = 14;

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.lg },
  block: { gap: GAP, paddingHorizontal: spacing.lg, paddingBottom: GAP },
  section: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
  afterRows: { paddingTop: spacing.lg },
  state: { flexGrow: 1, paddingHorizontal: spacing.lg },
  more: { alignItems: 'center', padding: spacing.lg },
});
