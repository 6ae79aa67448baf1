import type { Feature } from '../platform/feature';
import { blockRoutes } from './blocks';
import { decideOnPostRoute } from './decideOnPost';
import { deleteOwnPostRoutes } from './deleteOwnPost';
import { listReportedPostsRoute } from './listReportedPosts';
import { threadSocketRoute } from './liveThread';
import { postingRightRoute } from './postingRight';
import { postReplyRoute } from './postReply';
import { listRepliesRoute } from './readReplies';
import { readThreadRoutes } from './readThreads';
import { markThreadReadRoute } from './replyNotice';
import { reportPostRoute } from './reportPost';
import { startThreadRoutes } from './startThread';
import { suspensionRoutes } from './suspensions';

export const communityFeature: Feature = {
  routes: [
    ...readThreadRoutes,
    ...startThreadRoutes,
    listRepliesRoute,
    postReplyRoute,
    threadSocketRoute,
    markThreadReadRoute,
    postingRightRoute,
    ...deleteOwnPostRoutes,
    reportPostRoute,
    ...blockRoutes,
    listReportedPostsRoute,
    decideOnPostRoute,
    ...suspensionRoutes,
  ],
};
