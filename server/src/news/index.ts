import type { Feature } from '../platform/feature';
import { createPostRoute } from './createPost';
import { deletePostRoute } from './deletePost';
import {
  getNewsPictureRoute,
  pruneNewsPictures,
  uploadNewsPictureRoute,
} from './pictures';
import { getPostSendingRoute, previewPostNoticeRoute } from './postNotice';
import { readNewsRoutes } from './readNews';
import { updatePostRoute } from './updatePost';

export const newsFeature: Feature = {
  routes: [
    ...readNewsRoutes,
    createPostRoute,
    updatePostRoute,
    deletePostRoute,
    uploadNewsPictureRoute,
    getNewsPictureRoute,
    previewPostNoticeRoute,
    getPostSendingRoute,
  ],
  sweeps: [pruneNewsPictures],
};
