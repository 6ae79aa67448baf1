import { AFRESH } from '../api/definitions';
import { movementApi } from '../api/movement.api';
import { notificationsApi } from '../api/notifications.api';
import { profileApi } from '../api/profile.api';
import { serverClock } from '../api/serverClock';
import { MY_TICKETS, ticketsApi } from '../api/tickets.api';
import { restoreSession } from '../reducers/restoreSession';
import type { AppThunk } from '../reducers/store';
import { itemsOf } from '../utils/itemsOf';
import { endsInUpcoming } from '../utils/tickets';
import { showInPlaceOfPushes } from './arrivals';
import { syncReminders } from './reminders';

function loadUpcomingTickets(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { initiate } = ticketsApi.endpoints.myTickets;
    let list = await dispatch(initiate(MY_TICKETS, AFRESH));
    while (
      list.isSuccess &&
      list.hasNextPage &&
      endsInUpcoming(itemsOf(list.data), serverClock.now())
    )
      list = await dispatch(
        initiate(MY_TICKETS, { ...AFRESH, direction: 'forward' }),
      );
  };
}

/** A sync with no screen. It goes through the cache, so the copies saved for offline use are renewed too. */
export function checkInBackground(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(restoreSession());
    if (!getState().session.user) return;

    const { notices, noticeStatus, pushPermission } =
      notificationsApi.endpoints;
    await Promise.all([
      dispatch(notices.initiate(undefined, AFRESH)),
      dispatch(noticeStatus.initiate(undefined, AFRESH)),
      dispatch(pushPermission.initiate(undefined, AFRESH)),
      dispatch(profileApi.endpoints.me.initiate(undefined, AFRESH)),
      dispatch(movementApi.endpoints.movement.initiate(undefined, AFRESH)),
      dispatch(loadUpcomingTickets()),
    ]);
    await dispatch(syncReminders());

    const inbox = notices.select(undefined)(getState());
    if (inbox.error) throw inbox.error;
    await dispatch(showInPlaceOfPushes(itemsOf(inbox.data)));
  };
}
