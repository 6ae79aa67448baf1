import { notificationsApi } from '../api/notifications.api';
import type { AppThunk } from '../reducers/store';
import { inTurn, ledger } from './ledger';

const UNTRACKED = { track: false };

/** The server holds this phone's token for as long as the phone may show notifications. */
export function syncDeviceToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    const { registerDevice, removeDevice } = notificationsApi.endpoints;

    if ((await push.permissionState()) === 'granted') {
      const body = await push.register();
      if (!body || !getState().session.user) return;
      // First, since the server may take the token and its reply be lost.
      await inTurn(() => ledger.update({ hasSentToken: true }));
      await dispatch(registerDevice.initiate({ body }, UNTRACKED));
    } else if ((await ledger.read()).hasSentToken) {
      const { error } = await dispatch(
        removeDevice.initiate(undefined, UNTRACKED),
      );
      if (!error) await inTurn(() => ledger.update({ hasSentToken: false }));
    }
  };
}
