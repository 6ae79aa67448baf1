import type { Feature } from '../platform/feature';
import { addAttachmentRoute, removeAttachmentRoute } from './attachFiles';
import {
  listMyCandidaciesRoute,
  listReviewQueueRoute,
} from './listCandidacies';
import { getAttachmentFileRoute } from './openAttachment';
import { getCandidacyRoute } from './readCandidacy';
import { reviewCandidacyRoute } from './reviewCandidacy';
import { createCandidacyRoute, updateCandidacyRoute } from './saveDraft';
import { submitCandidacyRoute } from './submitCandidacy';
import { withdrawCandidacyRoute } from './withdrawCandidacy';

export const candidaciesFeature: Feature = {
  routes: [
    listMyCandidaciesRoute,
    createCandidacyRoute,
    getCandidacyRoute,
    updateCandidacyRoute,
    submitCandidacyRoute,
    withdrawCandidacyRoute,
    addAttachmentRoute,
    removeAttachmentRoute,
    getAttachmentFileRoute,
    listReviewQueueRoute,
    reviewCandidacyRoute,
  ],
};
