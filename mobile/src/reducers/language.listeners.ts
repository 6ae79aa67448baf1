import { profileApi } from '../api/profile.api';
import { currentLanguage } from '../i18n';
import type { AppThunk, Listen } from './store';

/** Makes mail and pushes follow the language in which the app is read. */
export function syncLanguage(): AppThunk {
  return (dispatch, getState) => {
    if (getState().session.user)
      void dispatch(
        profileApi.endpoints.updateMe.initiate(
          { body: { language: currentLanguage() } },
          { track: false },
        ),
      );
  };
}

/** Catches up after a sign-in, and after a choice that was made offline. */
export function languageListeners(listen: Listen): void {
  listen({
    matcher: profileApi.endpoints.me.matchFulfilled,
    effect: ({ payload }, { dispatch }) => {
      if (payload.language !== currentLanguage()) dispatch(syncLanguage());
    },
  });
}
