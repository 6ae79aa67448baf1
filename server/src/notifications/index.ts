import type { Feature } from '../platform/feature';
import { pushBroadcasts } from './broadcasts/pushBroadcasts';
import { startBroadcasts } from './broadcasts/startBroadcasts';
import { registerDeviceRoute, removeDeviceRoute } from './devices';
import { listNoticesRoute } from './inbox/listNotices';
import { noticesSocketRoute } from './inbox/liveInbox';
import { markAllNoticesReadRoute, markNoticeReadRoute } from './inbox/markRead';
import { getStatusRoute } from './inbox/status';
import { composeNotices } from './personal/composeNotices';
import { mailNotices } from './personal/mailNotices';
import { pushNotices } from './personal/pushNotices';
import { pruneNotices } from './prune';
import { sendTestNoticeRoute } from './testNotice';

export const notificationsFeature: Feature = {
  routes: [
    registerDeviceRoute,
    removeDeviceRoute,
    listNoticesRoute,
    getStatusRoute,
    markNoticeReadRoute,
    markAllNoticesReadRoute,
    sendTestNoticeRoute,
    noticesSocketRoute,
  ],
  sweeps: [
    composeNotices,
    pushNotices,
    startBroadcasts,
    ...pushBroadcasts,
    mailNotices,
    pruneNotices,
  ],
};
