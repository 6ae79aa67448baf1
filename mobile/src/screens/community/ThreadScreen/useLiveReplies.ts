import { threadSocket, type Reply } from '@arengo/contract/community';
import type { Page } from '@arengo/contract/core';
import { useMemo } from 'react';
import {
  communityApi,
  threadTag,
  usePostReplyMutation,
  useRepliesInfiniteQuery,
} from '../../../api/community.api';
import type { PagedQuery } from '../../../components/data/PagedList';
import { useUser } from '../../../hooks/useSession';
import { useSocket } from '../../../hooks/useSocket';
import { useAppDispatch } from '../../../hooks/useStore';
import { itemsOf } from '../../../utils/itemsOf';

export interface LiveReplies {
  /** Oldest first. */
  items: Reply[];
  /** Pages run back from the newest reply, so that a live one always joins on. */
  query: PagedQuery<Reply>;
  send(body: string): Promise<void>;
}

const PAGE_SIZE = 50;
const { updateQueryData, getRunningQueryThunk, invalidateTags } =
  communityApi.util;

const byTime = (one: Reply, other: Reply): number =>
  Date.parse(one.created_at) - Date.parse(other.created_at);

export function useLiveReplies(id: string, listens: boolean): LiveReplies {
  const dispatch = useAppDispatch();
  const user = useUser();
  const [postReply] = usePostReplyMutation();
  const params = { id };
  const request = {
    params,
    query: { from: 'newest', limit: PAGE_SIZE },
  } as const;
  const query = useRepliesInfiniteQuery(request);
  const items = useMemo(
    () => itemsOf(query.currentData).sort(byTime),
    [query.currentData],
  );
  const reload = (): void => void dispatch(invalidateTags([threadTag(id)]));

  async function replace(replyId: string, by: Reply[]): Promise<void> {
    const patch = updateQueryData(
      'replies',
      request,
      ({ pages }: { pages: Page<Reply>[] }) => {
        for (const page of pages)
          page.items = page.items.filter((reply) => reply.id !== replyId);
        pages[0]?.items.unshift(...by);
      },
    );
    dispatch(patch);
    // A list on its way may have been read before this change, and would undo it.
    const loading = dispatch(getRunningQueryThunk('replies', request));
    if (await loading) dispatch(patch);
  }

  useSocket(threadSocket, {
    params,
    skip: !listens,
    onReady: reload,
    onRefused: reload,
    onMessage(message) {
      if (message.type === 'thread.changed') return reload();
      if (message.type === 'reply.created')
        return void replace(message.reply.id, [message.reply]);
      // Its author keeps a hidden reply, and only the server knows it from a deleted one.
      const reply = items.find((item) => item.id === message.reply_id);
      if (reply?.author_id === user?.id) reload();
      else void replace(message.reply_id, []);
    },
  });

  return {
    items,
    query,
    async send(body) {
      const reply = await postReply({ params, body: { body } }).unwrap();
      if (query.currentData) void replace(reply.id, [reply]);
      else reload();
    },
  };
}
