import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, QueryView, SectionTitle, Text } from '../../../components';
import { styles } from './styles';
import type { LiveReplies } from './useLiveReplies';

export function RepliesHead({
  items,
  query,
  isOpen,
}: LiveReplies & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.repliesHead}>
      <SectionTitle>{t('community.thread.replies')}</SectionTitle>
      <QueryView query={query}>
        {() =>
          items.length === 0 && (
            <Text color="textSoft">
              {isOpen
                ? t('community.thread.noReplies')
                : t('community.feed.replies', { count: 0 })}
            </Text>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          compact
          variant="soft"
          label={t('community.thread.earlier')}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}
