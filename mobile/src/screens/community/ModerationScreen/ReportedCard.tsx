import type { ReportedPost } from '@arengo/contract/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Text } from '../../../components';
import { Byline } from '../Byline';
import { ThreadPicture } from '../ThreadPicture';
import { Decisions } from './Decisions';
import { Reasons } from './Reasons';
import { styles } from './styles';

export function ReportedCard({ post }: { post: ReportedPost }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.badges}>
        {post.hidden ? (
          <Badge tone="warn" label={t('community.moderation.held')} />
        ) : (
          <Badge label={t('community.moderation.visible')} />
        )}
        {post.author_suspended && (
          <Badge tone="bad" label={t('community.moderation.authorSuspended')} />
        )}
      </View>
      <Byline name={post.author_name} at={post.created_at} />
      {post.type === 'thread' ? (
        <Text role="heading" variant="subheading" color="primary">
          {post.title}
        </Text>
      ) : (
        <Text role="heading" variant="smallStrong" color="primary">
          {t('community.moderation.replyIn', { title: post.title })}
        </Text>
      )}
      <Text selectable>{post.body}</Text>
      {post.image_path ? (
        <ThreadPicture path={post.image_path} ratio={post.image_ratio} />
      ) : null}
      <Reasons reasons={post.reasons} />
      <Decisions post={post} />
    </Card>
  );
}
