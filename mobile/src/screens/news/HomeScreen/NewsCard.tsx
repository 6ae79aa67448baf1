import { excerptOf } from '@arengo/contract/core';
import type { NewsPost } from '@arengo/contract/news';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Card, Eyebrow, Text } from '../../../components';
import { serverUrl } from '../../../helpers/links';
import { useFormat } from '../../../hooks/useFormat';
import { NewsPicture } from '../NewsPicture';
import { styles } from './styles';
import { useOpenPost } from './useOpenPost';

interface Props {
  post: NewsPost;
  isLead: boolean;
}

export const NewsCard = memo(function NewsCard({
  post,
  isLead,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenPost(post);

  return (
    <Card onPress={open} style={styles.card}>
      {isLead && <NewsPicture url={post.image_url} />}
      <View style={styles.summary}>
        <View style={styles.words}>
          <Eyebrow>{`${t(`news.categories.${post.category}`)} · ${format.ago(post.published_at)}`}</Eyebrow>
          <Text variant="subheading" color="primary">
            {post.title}
          </Text>
          <Text variant="small" color="textSoft" numberOfLines={2}>
            {excerptOf(post.body)}
          </Text>
        </View>
        {!isLead && post.image_url ? (
          <Image
            aria-hidden
            source={{ uri: serverUrl(post.image_url) }}
            resizeMethod="resize"
            style={styles.thumbnail}
          />
        ) : null}
      </View>
    </Card>
  );
});
