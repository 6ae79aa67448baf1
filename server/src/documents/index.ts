import type { Feature } from '../platform/feature';
import { publishDocumentRoute } from './publishDocument';
import { readDocumentsRoutes } from './readDocuments';
import { removeDocumentRoute } from './removeDocument';
import { updateDocumentRoute } from './updateDocument';

export const documentsFeature: Feature = {
  routes: [
    ...readDocumentsRoutes,
    publishDocumentRoute,
    updateDocumentRoute,
    removeDocumentRoute,
  ],
};
