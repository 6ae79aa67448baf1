import {
  addAttachment,
  createCandidacy,
  getCandidacy,
  listMyCandidacies,
  listReviewQueue,
  removeAttachment,
  reviewCandidacy,
  submitCandidacy,
  updateCandidacy,
  withdrawCandidacy,
  type Attachment,
  type Candidacy,
} from '@arengo/contract/candidacies';
import type { AppDispatch } from '../reducers/store';
import { baseApi } from './baseApi';
import { mutation, pagedQuery, query, upload } from './definitions';

const TAGS = ['Candidacy'] as const;

// Each reply shows at once, since the signal may not last for a reload.
function showCandidacy(value: Candidacy, dispatch: AppDispatch): void {
  dispatch(
    candidaciesApi.util.upsertQueryEntries([
      { endpointName: 'candidacy', arg: { params: { id: value.id } }, value },
    ]),
  );
}

function showAttachment(
  { id, attachment_id }: { id: string; attachment_id: string },
  attachment: Attachment | null,
  dispatch: AppDispatch,
): void {
  dispatch(
    candidaciesApi.util.updateQueryData(
      'candidacy',
      { params: { id } },
      (shown) => {
        shown.attachments = shown.attachments
          .filter((other) => other.id !== attachment_id)
          .concat(attachment ?? []);
      },
    ),
  );
}

const CHANGE = { invalidates: TAGS, onReply: showCandidacy };

const candidaciesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    myCandidacies: pagedQuery(build, listMyCandidacies, { provides: TAGS }),
    reviewQueue: pagedQuery(build, listReviewQueue, { provides: TAGS }),
    candidacy: query(build, getCandidacy, { provides: TAGS }),
    createCandidacy: mutation(build, createCandidacy, CHANGE),
    updateCandidacy: mutation(build, updateCandidacy, CHANGE),
    submitCandidacy: mutation(build, submitCandidacy, CHANGE),
    withdrawCandidacy: mutation(build, withdrawCandidacy, CHANGE),
    reviewCandidacy: mutation(build, reviewCandidacy, CHANGE),
    addAttachment: upload(build, addAttachment, {
      invalidates: TAGS,
      onReply: (added, dispatch, { params }): void =>
        showAttachment({ ...params, attachment_id: added.id }, added, dispatch),
    }),
    removeAttachment: mutation(build, removeAttachment, {
      invalidates: TAGS,
      onReply: (_reply, dispatch, { params }): void =>
        showAttachment(params, null, dispatch),
    }),
  }),
});

export const {
  useAddAttachmentMutation,
  useCandidacyQuery,
  useCreateCandidacyMutation,
  useMyCandidaciesInfiniteQuery,
  useRemoveAttachmentMutation,
  useReviewCandidacyMutation,
  useReviewQueueInfiniteQuery,
  useSubmitCandidacyMutation,
  useUpdateCandidacyMutation,
  useWithdrawCandidacyMutation,
} = candidaciesApi;
