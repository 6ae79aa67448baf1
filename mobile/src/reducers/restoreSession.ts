import type { User } from '@arengo/contract/accounts';
import { serverClock } from '../api/serverClock';
import { storage } from '../helpers/storage';
import { tokenVault } from '../helpers/tokenVault';
import { restoreLanguage } from '../i18n/chosenLanguage';
import { sessionRestored, signedOut } from './session.reducer';
import type { AppThunk } from './store';

export const PROFILE_KEY = 'profile';
export const WELCOME_KEY = 'welcome-seen';

/** Reads who was signed in, and their language, from the phone alone. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().session.isRestored) return;
    const [user, token, hasSeenWelcome] = await Promise.all([
      storage.read<User>(PROFILE_KEY).catch(() => undefined),
      tokenVault.read().catch(() => undefined),
      storage.read<boolean>(WELCOME_KEY).catch(() => undefined),
      serverClock.restore().catch(console.warn),
      restoreLanguage().catch(console.warn),
    ]);
    if (getState().session.isRestored) return;

    // The keychain outlives a reinstall, and the profile does not.
    if (user === null && token) await tokenVault.remove().catch(console.warn);
    dispatch(
      sessionRestored({
        user: user ?? null,
        token: (user && token) ?? null,
        hasSeenWelcome: Boolean(hasSeenWelcome ?? user),
      }),
    );
    // A backup restored on another phone brings the profile without the token.
    if (user && token === null) dispatch(signedOut({ reason: 'forced' }));
  };
}
