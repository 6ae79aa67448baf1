import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useThreadsInfiniteQuery } from '../../../api/community.api';
import { EmptyState, Fab, PagedList, Screen } from '../../../components';
import { useUser } from '../../../hooks/useSession';
import { ThreadCard } from './ThreadCard';

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen title={t('common.tabs.Community')} scroll={!user}>
      {user ? (
        <Feed />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('community.feed.visitorTitle')}
          message={t('community.feed.visitorMessage')}
          action={{
            label: t('common.signIn'),
            onPress: () => navigation.navigate('Welcome'),
          }}
        />
      )}
    </Screen>
  );
}

function Feed(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threads = useThreadsInfiniteQuery();
  const startThread = (): void => navigation.navigate('NewThread');
  return (
    <>
      <PagedList
        clearsFab
        query={threads}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('community.feed.emptyTitle')}
            message={t('community.feed.emptyMessage')}
            action={{ label: t('community.feed.start'), onPress: startThread }}
          />
        }
      />
      <Fab label={t('community.newThread.title')} onPress={startThread} />
    </>
  );
}
