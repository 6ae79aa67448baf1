import { isAnyOf } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { idempotencyKeys } from '../api/idempotencyKeys';
import { offlineCache } from '../api/offlineCache';
import { storage } from '../helpers/storage';
import { showToast } from '../helpers/toast';
import { tokenVault } from '../helpers/tokenVault';
import { i18n } from '../i18n';
import { PROFILE_KEY, WELCOME_KEY } from './restoreSession';
import {
  profileReceived,
  signedIn,
  signedOut,
  welcomeSeen,
} from './session.reducer';
import type { Listen } from './store';

export function sessionListeners(listen: Listen): void {
  // Even open routes answer differently to different people, so nothing is kept.
  listen({
    matcher: isAnyOf(signedIn, signedOut),
    effect: (_action, { dispatch }) => {
      idempotencyKeys.forgetAll();
      void offlineCache.clear();
      dispatch(baseApi.util.resetApiState());
    },
  });

  listen({
    actionCreator: signedIn,
    effect: ({ payload }) => tokenVault.write(payload.token),
  });

  listen({
    matcher: isAnyOf(signedIn, profileReceived),
    effect: (_action, { getState }) =>
      storage.write(PROFILE_KEY, getState().session.user),
  });

  listen({
    matcher: isAnyOf(signedIn, welcomeSeen),
    effect: () => storage.write(WELCOME_KEY, true),
  });

  listen({
    actionCreator: signedOut,
    effect: async ({ payload }) => {
      if (payload.reason === 'forced')
        showToast(i18n.t('common.sessionEnded'), { icon: 'log-out-outline' });
      await Promise.all([storage.remove(PROFILE_KEY), tokenVault.remove()]);
    },
  });
}
