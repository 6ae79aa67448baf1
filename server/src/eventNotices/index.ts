import type { Feature } from '../platform/feature';
import { messageHoldersRoute } from './editor/messageHolders';
import { previewRoutes } from './editor/previews';
import {
  listEventSendingsRoute,
  listUnreachedHoldersRoute,
} from './editor/report';
import { pruneSendingsSweep } from './pruneSendings';
import { remindHoldersSweep } from './remindHolders';

export const eventNoticesFeature: Feature = {
  routes: [
    messageHoldersRoute,
    ...previewRoutes,
    listEventSendingsRoute,
    listUnreachedHoldersRoute,
  ],
  sweeps: [remindHoldersSweep, pruneSendingsSweep],
};
