import { tokenVault } from '../helpers/tokenVault';
import { signedOut, tokenUnlocked } from './session.reducer';
import type { AppThunk } from './store';

/** The session's token. A keychain that was locked at launch is tried again at each call. */
export function currentToken(): AppThunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    const isLocked = (): boolean =>
      getState().session.user !== null && getState().session.token === null;
    if (isLocked()) {
      const token = await tokenVault.read().catch(() => undefined);
      if (token !== undefined && isLocked())
        dispatch(
          token ? tokenUnlocked(token) : signedOut({ reason: 'forced' }),
        );
    }
    return getState().session.token;
  };
}

/** The server no longer accepts this token. A late refusal of an earlier session changes nothing. */
export function refuseToken(token: string): AppThunk {
  return (dispatch, getState) => {
    const { session } = getState();
    if (session.token === token && !session.isLeaving)
      dispatch(signedOut({ reason: 'forced' }));
  };
}
