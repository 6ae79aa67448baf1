import { paragraphsOf } from '@arengo/contract/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNewsPostQuery } from '../../../api/news.api';
import {
  Eyebrow,
  IconButton,
  QueryView,
  Screen,
  Text,
} from '../../../components';
import { shareLink } from '../../../helpers/shareLink';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigations/params';
import { NewsPicture } from '../NewsPicture';
import { styles } from './styles';

export function NewsDetailScreen({
  route,
}: ScreenProps<'NewsDetail'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const query = useNewsPostQuery({ params: { id } });
  const loaded = query.currentData;

  return (
    <Screen
      title={t(`news.categories.${loaded?.category ?? 'news'}`)}
      onRefresh={query.refetch}
      actions={
        loaded && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareLink(loaded.title, `news/${id}`)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(post) => (
          <View style={styles.article}>
            <NewsPicture url={post.image_url} style={styles.picture} />
            <View style={styles.headline}>
              <Eyebrow>{`${format.instant(post.published_at, 'full')} · ${format.instant(post.published_at, 'time')}`}</Eyebrow>
              <Text role="heading" variant="title" color="primary" selectable>
                {post.title}
              </Text>
            </View>
            {paragraphsOf(post.body).map((paragraph, index) => (
              <Text key={index} variant="lead" selectable>
                {paragraph}
              </Text>
            ))}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
