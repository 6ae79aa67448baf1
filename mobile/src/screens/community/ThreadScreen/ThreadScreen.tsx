import type { Reply } from '@arengo/contract/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useThreadQuery } from '../../../api/community.api';
import { IconButton, QueryView, Screen, Skeleton } from '../../../components';
import { usePullToRefresh } from '../../../components/frame/usePullToRefresh';
import { useIsOnShow } from '../../../hooks/useIsOnShow';
import { useShownQuery } from '../../../hooks/useShownQuery';
import type { ScreenProps } from '../../../navigations/params';
import { Composer } from './Composer';
import { OpeningPost } from './OpeningPost';
import { RepliesHead } from './RepliesHead';
import { ReplyRow } from './ReplyRow';
import { styles } from './styles';
import { useLiveReplies } from './useLiveReplies';
import { useMarkRead } from './useMarkRead';
import { useStayAtEnd } from './useStayAtEnd';

const REPLIES_IN_VIEW = 3;

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useThreadQuery({ params: { id } });
  const thread = useShownQuery(query, false);
  const isReading = useIsOnShow() && thread !== undefined;
  const replies = useLiveReplies(id, isReading);
  const { listProps, goToEnd } = useStayAtEnd<Reply>();
  const refreshControl = usePullToRefresh(() =>
    Promise.all([query.refetch(), replies.query.refetch()]),
  );
  useMarkRead(id, isReading);

  return (
    <Screen
      title={t('community.thread.title')}
      scroll={false}
      actions={
        thread &&
        replies.items.length > REPLIES_IN_VIEW && (
          <IconButton
            icon="arrow-down"
            label={t('community.thread.latest')}
            onPress={goToEnd}
          />
        )
      }
      footer={
        thread?.hidden === false && (
          <Composer onSend={(body) => replies.send(body).then(goToEnd)} />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={
          <View style={styles.loading}>
            <Skeleton shape="page" />
          </View>
        }
      >
        {(shown) => (
          <FlatList
            {...listProps}
            data={replies.items}
            keyExtractor={(reply) => reply.id}
            renderItem={({ item }) => <ReplyRow reply={item} />}
            ListHeaderComponent={
              <>
                <OpeningPost thread={shown} />
                <RepliesHead {...replies} isOpen={!shown.hidden} />
              </>
            }
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            // Android would detach a row that the keyboard covers, and close its open sheet.
            removeClippedSubviews={false}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
    </Screen>
  );
}
