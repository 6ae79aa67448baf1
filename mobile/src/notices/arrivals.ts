import { quietHoursEnd, type Notice } from '@arengo/contract/notifications';
import { DAY } from '@arengo/contract/time';
import { baseApi } from '../api/baseApi';
import { selectTimeZone } from '../api/movement.api';
import { serverClock } from '../api/serverClock';
import { selectMyTickets } from '../api/tickets.api';
import { showToast } from '../helpers/toast';
import type { AppThunk } from '../reducers/store';
import type { PushMessage } from '../services/PushService';
import { itemsOf } from '../utils/itemsOf';
import { buildDelayedMessage } from './buildDelayedMessage';
import { kindOf } from './kinds';
import { inTurn, ledger } from './ledger';
import { keyOf } from './messages';

const NEWS_FOR = 3 * DAY;

/** Reloads the inbox, and whatever a notice of this kind outdates. */
export function refreshAfter(notice: { kind: string }): AppThunk {
  return (dispatch) =>
    void dispatch(
      baseApi.util.invalidateTags([
        'Notification',
        ...kindOf(notice).refreshes,
      ]),
    );
}

/** What a screen has shown is not announced later, even if it stays unread. */
export function markSeen(keys: string[]): void {
  void inTurn(() => ledger.markTold(keys));
}

/** One toast, however many roads the message takes. */
export function toastOnce(
  message: PushMessage,
  onPress: () => void,
): AppThunk<Promise<void>> {
  return (_dispatch, getState, { push }) => {
    const { title, body, data } = message;
    const addressee = getState().session.user?.id;
    return inTurn(async () => {
      const { onDutySince } = await ledger.read();
      const [isNew] = await ledger.markTold([keyOf(data)]);
      if (!isNew || getState().session.user?.id !== addressee) return;
      showToast(title, { detail: body, icon: kindOf(data).icon, onPress });
      // No push will bring it, and it is there to try the system's banner.
      if (data.kind === 'test' && onDutySince) await push.show(message);
    });
  };
}

/** Has the system show what the server would have pushed, on a phone that it can't push to. */
export function showInPlaceOfPushes(
  newestFirst: Notice[],
): AppThunk<Promise<void>> {
  return (_dispatch, getState, { push }) =>
    inTurn(async () => {
      const { user } = getState().session;
      const { onDutySince, told = [] } = await ledger.read();
      if (!user || !onDutySince) return;

      const now = serverClock.now();
      const since = Math.max(onDutySince, now - NEWS_FOR);
      const isQuiet =
        user.quiet_hours && quietHoursEnd(now, selectTimeZone(getState()));
      const tickets = itemsOf(selectMyTickets(getState()).data);
      const pendingNotices = newestFirst.filter(
        (notice) =>
          !notice.read_at &&
          !told.includes(notice.id) &&
          Date.parse(notice.created_at) >= since &&
          user.notif_prefs[notice.topic] &&
          !(isQuiet && notice.quiet_hours === 'wait') &&
          // Reminders are scheduled locally.
          notice.kind !== 'event_reminder',
      );
      for (const notice of pendingNotices.reverse()) {
        const newerNotices = newestFirst.slice(0, newestFirst.indexOf(notice));
        const message = buildDelayedMessage(notice, newerNotices, tickets);
        if (!message) continue;
        await push.show(message);
        await ledger.markTold([notice.id]);
      }
    });
}
