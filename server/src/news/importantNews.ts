import { excerptOf } from '@arengo/contract/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { defineBroadcast, type Wording } from '../notifications/kinds';
import { broadcasts } from '../notifications/tables';
import { newsPosts } from './tables';

export function wordPost({ title, body }: Wording): Wording {
  return { title, body: excerptOf(body) };
}

export const importantNews = defineBroadcast({
  name: 'news_important',
  topic: 'news',
  async compose({ db }, id) {
    const [post] = await db
      .select()
      .from(newsPosts)
      .where(eq(newsPosts.id, id));
    return (
      post && {
        data: { post_id: id },
        quietHours: 'ignore',
        word: () => wordPost(post),
      }
    );
  },
});

/** A condition on `broadcasts`. */
export function announces(postId: string): SQL | undefined {
  return and(
    eq(broadcasts.subject_id, postId),
    eq(broadcasts.kind, importantNews.name),
  );
}
