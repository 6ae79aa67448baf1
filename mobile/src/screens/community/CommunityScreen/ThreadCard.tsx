import type { Thread } from '@arengo/contract/community';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, Text } from '../../../components';
import { useAppDispatch } from '../../../hooks/useStore';
import { Byline } from '../Byline';
import { PostMenu } from '../PostMenu';
import { seedThread } from '../seedThread';
import { ThreadPicture } from '../ThreadPicture';
import { styles } from './styles';

export function ThreadCard({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function open(): void {
    dispatch(seedThread(thread));
    navigation.navigate('Thread', { id: thread.id });
  }

  return (
    <View>
      <Card onPress={open}>
        <View style={styles.byline}>
          <Byline name={thread.author_name} at={thread.last_activity_at} />
        </View>
        <Text variant="subheading" color="primary">
          {thread.title}
        </Text>
        <Text variant="small" color="textSoft" numberOfLines={2}>
          {thread.body.replace(/\s+/g, ' ')}
        </Text>
        {thread.image_path ? <ThreadPicture path={thread.image_path} /> : null}
        <View style={styles.foot}>
          <Icon name="chatbubble-outline" size={16} color="textSoft" />
          <Text variant="small" color="textSoft" style={styles.count}>
            {t('community.feed.replies', { count: thread.reply_count })}
          </Text>
          {thread.hidden && <Badge tone="warn" label={t('community.hidden')} />}
        </View>
      </Card>
      {/* Laid over the card, since one button can't hold another. */}
      <View style={styles.menu}>
        <PostMenu type="thread" post={thread} />
      </View>
    </View>
  );
}
