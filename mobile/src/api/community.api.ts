import * as community from '@arengo/contract/community';
import { baseApi } from './baseApi';
import { mutation, pagedQuery, query, upload } from './definitions';

interface ThreadTag {
  type: 'Thread';
  id: string;
}

/** Covers one thread and its replies. */
export const threadTag = (id: string): ThreadTag => ({ type: 'Thread', id });

const FEED = threadTag('feed');
const POSTING_RIGHT = threadTag('posting right');
const AFTER_POSTING = { invalidates: [FEED, POSTING_RIGHT] };
const AFTER_CHANGE = { invalidates: ['Thread', 'Report'] } as const;

export const communityApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    threads: pagedQuery(build, community.listThreads, {
      offline: 'browsed',
      provides: [FEED],
    }),
    thread: query(build, community.getThread, {
      provides: ({ params }) => [threadTag(params.id)],
    }),
    replies: pagedQuery(build, community.listReplies, {
      provides: ({ params }) => [threadTag(params.id)],
    }),
    postingRight: query(build, community.getPostingRight, {
      provides: [POSTING_RIGHT],
    }),
    startThread: mutation(build, community.startThread, AFTER_POSTING),
    startThreadWithPicture: upload(
      build,
      community.startThreadWithPicture,
      AFTER_POSTING,
    ),
    postReply: mutation(build, community.postReply, AFTER_POSTING),
    markThreadRead: mutation(build, community.markThreadRead, {
      invalidates: ['Notification'],
    }),
    deleteThread: mutation(build, community.deleteThread, AFTER_CHANGE),
    deleteReply: mutation(build, community.deleteReply, AFTER_CHANGE),
    reportPost: mutation(build, community.reportPost, AFTER_CHANGE),
    blocked: pagedQuery(build, community.listBlocked, { provides: ['Thread'] }),
    blockPerson: mutation(build, community.blockPerson, AFTER_CHANGE),
    unblockPerson: mutation(build, community.unblockPerson, AFTER_CHANGE),

    reportedPosts: pagedQuery(build, community.listReportedPosts, {
      provides: ['Report'],
    }),
    decideOnPost: mutation(build, community.decideOnPost, AFTER_CHANGE),
    suspended: pagedQuery(build, community.listSuspended, {
      provides: ['Report'],
    }),
    suspendPerson: mutation(build, community.suspendPerson, AFTER_CHANGE),
    liftSuspension: mutation(build, community.liftSuspension, AFTER_CHANGE),
  }),
});

export const {
  useThreadsInfiniteQuery,
  useThreadQuery,
  useRepliesInfiniteQuery,
  usePostingRightQuery,
  useStartThreadMutation,
  useStartThreadWithPictureMutation,
  usePostReplyMutation,
  useMarkThreadReadMutation,
  useDeleteThreadMutation,
  useDeleteReplyMutation,
  useReportPostMutation,
  useBlockedInfiniteQuery,
  useBlockPersonMutation,
  useUnblockPersonMutation,
  useReportedPostsInfiniteQuery,
  useDecideOnPostMutation,
  useSuspendedInfiniteQuery,
  useSuspendPersonMutation,
  useLiftSuspensionMutation,
} = communityApi;
