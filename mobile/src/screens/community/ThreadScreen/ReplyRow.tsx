import type { Reply } from '@arengo/contract/community';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { Byline } from '../Byline';
import { HiddenNote } from '../HiddenNote';
import { PostMenu } from '../PostMenu';
import { REPLY_AVATAR, styles } from './styles';

export const ReplyRow = memo(function ReplyRow({
  reply,
}: {
  reply: Reply;
}): ReactElement {
  return (
    <View style={styles.reply}>
      <View style={styles.postHead}>
        <Byline
          name={reply.author_name}
          at={reply.created_at}
          avatarSize={REPLY_AVATAR}
        />
        <PostMenu type="reply" post={reply} />
      </View>
      <View style={styles.replyBody}>
        <Text selectable>{reply.body}</Text>
        {reply.hidden && <HiddenNote />}
      </View>
    </View>
  );
});
