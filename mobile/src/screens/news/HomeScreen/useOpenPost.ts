import type { NewsPost } from '@arengo/contract/news';
import { useNavigation } from '@react-navigation/native';
import { newsApi } from '../../../api/news.api';
import { useAppDispatch } from '../../../hooks/useStore';

/** Opens a post with the list's copy of it, so that it shows at once, also offline. */
export function useOpenPost(post: NewsPost): () => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const params = { id: post.id };
  return () => {
    dispatch(
      newsApi.util.upsertQueryEntries([
        { endpointName: 'newsPost', arg: { params }, value: post },
      ]),
    );
    navigation.navigate('NewsDetail', params);
  };
}
