import { AFRESH } from '../api/definitions';
import { notificationsApi } from '../api/notifications.api';
import type { AppThunk } from '../reducers/store';
import type { MessageData } from '../services/PushService';
import { itemsOf } from '../utils/itemsOf';
import { asMessage, keyOf } from './messages';

function idInInbox(data: MessageData): AppThunk<Promise<string | undefined>> {
  return async (dispatch) => {
    const inbox = await dispatch(
      notificationsApi.endpoints.notices.initiate(undefined, AFRESH),
    );
    return itemsOf(inbox.data).find(
      (notice) => keyOf(asMessage(notice).data) === keyOf(data),
    )?.id;
  };
}

/** If it fails the notice keeps its dot, which says enough. */
export function markRead(data: MessageData): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!getState().session.user) return;
    const id = data.id ?? (await dispatch(idInInbox(data)));
    if (id)
      await dispatch(
        notificationsApi.endpoints.markNoticeRead.initiate(
          { params: { id } },
          { track: false },
        ),
      );
  };
}
