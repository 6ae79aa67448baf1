import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMarkAllNoticesReadMutation,
  useNoticesInfiniteQuery,
} from '../../../api/notifications.api';
import { EmptyState, IconButton, PagedList, Screen } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOnShow } from '../../../hooks/useIsOnShow';
import type { ScreenProps } from '../../../navigations/params';
import { markSeen } from '../../../notices/arrivals';
import { useNoticeLinks } from '../useNoticeLinks';
import { useUnreadCount } from '../useUnreadCount';
import { NoticeRow } from './NoticeRow';

export function InboxScreen({
  navigation,
}: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const isOnShow = useIsOnShow();
  const unread = useUnreadCount();
  const { open } = useNoticeLinks('inbox');
  const query = useNoticesInfiniteQuery();
  const [markAllRead] = useMarkAllNoticesReadMutation();
  const latest = query.currentData?.pages[0]?.items;
  // Spares one that has arrived since the list was drawn.
  const until = latest?.[0]?.created_at;

  useEffect(() => {
    if (isOnShow && latest) markSeen(latest.map(({ id }) => id));
  }, [isOnShow, latest]);

  return (
    <Screen
      title={t('notifications.title')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="checkmark-done-outline"
            label={t('notifications.inbox.markAllRead')}
            disabled={!isOnline || !until || unread === 0}
            onPress={() => markAllRead({ body: { until } }).unwrap()}
          />
          <IconButton
            icon="options-outline"
            label={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
    >
      <PagedList
        flush
        query={query}
        sectionOf={({ created_at }) =>
          t(
            `notifications.inbox.${format.daysFromToday(created_at) < 0 ? 'earlier' : 'today'}`,
          )
        }
        renderItem={(notice) => (
          <NoticeRow notice={notice} format={format} onOpen={open} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.inbox.emptyTitle')}
            message={t('notifications.inbox.emptyMessage')}
            action={{
              label: t('events.myTickets.browse'),
              onPress: () =>
                navigation.popTo('Tabs', {
                  screen: 'Events',
                  params: { view: 'upcoming' },
                }),
            }}
          />
        }
      />
    </Screen>
  );
}
