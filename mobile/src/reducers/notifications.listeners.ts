import { shallowEqual } from 'react-redux';
import { selectTimeZone } from '../api/movement.api';
import {
  notificationsApi,
  selectNoticeStatus,
  selectPushPermission,
} from '../api/notifications.api';
import { selectMyTickets } from '../api/tickets.api';
import { backgroundTask } from '../helpers/backgroundTask';
import { syncDeviceToken } from '../notices/deviceToken';
import { inTurn, ledger } from '../notices/ledger';
import { syncReminders } from '../notices/reminders';
import type { Services } from '../services/Services';
import { sessionRestored, signedOut } from './session.reducer';
import type { Listen, RootState } from './store';

function reminderInputs(state: RootState): unknown[] {
  const tickets = selectMyTickets(state);
  return [
    state.session.user,
    tickets.data,
    tickets.fulfilledTimeStamp,
    selectNoticeStatus(state).data?.reminder_owner,
    selectPushPermission(state).data,
    selectTimeZone(state),
  ];
}

function leaveNoTrace({ push }: Services): Promise<void> {
  return inTurn(async () => {
    await Promise.all([push.reset(), backgroundTask.stop()]);
    await ledger.erase();
  });
}

export function notificationsListeners(listen: Listen): void {
  // The permission is read at launch, at sign-in, and on each return to the app or the network.
  listen({
    matcher: notificationsApi.endpoints.pushPermission.matchFulfilled,
    effect: (_action, { dispatch }) => dispatch(syncDeviceToken()),
  });

  listen({
    predicate: (_action, state, before) =>
      !shallowEqual(reminderInputs(state), reminderInputs(before)),
    effect: (_action, { dispatch }) => dispatch(syncReminders()),
  });

  listen({
    actionCreator: signedOut,
    effect: (_action, { extra }) => leaveNoTrace(extra),
  });

  // A launch finishes a sign-out that was cut short.
  listen({
    actionCreator: sessionRestored,
    effect: async ({ payload }, { extra }) => {
      if (!payload.user && (await ledger.exists())) await leaveNoTrace(extra);
    },
  });
}
