import type { Thread } from '@arengo/contract/community';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { Byline } from '../Byline';
import { HiddenNote } from '../HiddenNote';
import { PostMenu } from '../PostMenu';
import { ThreadPicture } from '../ThreadPicture';
import { styles } from './styles';

export function OpeningPost({ thread }: { thread: Thread }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.opening}>
      {thread.hidden && <HiddenNote />}
      <View style={styles.postHead}>
        <Byline name={thread.author_name} at={thread.created_at} />
        <PostMenu
          type="thread"
          post={thread}
          onGone={() => navigation.goBack()}
        />
      </View>
      <Text role="heading" variant="heading" color="primary">
        {thread.title}
      </Text>
      <Text selectable>{thread.body}</Text>
      {thread.image_path ? (
        <ThreadPicture path={thread.image_path} ratio={thread.image_ratio} />
      ) : null}
    </View>
  );
}
