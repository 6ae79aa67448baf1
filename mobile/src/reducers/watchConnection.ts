import { defineEndpoint } from '@arengo/contract/core';
import { SECOND } from '@arengo/contract/time';
import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { callApi } from '../api/callApi';
import { serverReached } from './connection.reducer';
import type { AppThunk } from './store';

const PROBE_INTERVAL = 5 * SECOND;

const getHealth = defineEndpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server is up',
  access: 'open',
});

/** Like any call, it leaves the connection's state true. */
function probe(): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(callApi(getHealth, undefined, { timeout: PROBE_INTERVAL })).then(
      () => true,
      () => false,
    );
}

/** Looks for the server now and, if it is there, reloads what is on screen. */
export function retryConnection(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (await dispatch(probe())) dispatch(serverReached());
  };
}

/** Keeps data fresh across losses of signal and trips to the background. Returns how to stop. */
export function watchConnection(): AppThunk<() => void> {
  return (dispatch, getState, { http }) =>
    setupListeners(
      dispatch,
      (_dispatch, { onFocus, onFocusLost, onOnline }) => {
        const isOnline = (): boolean => getState().connection.isOnline;
        const stopReloading = dispatch(
          addListener({
            actionCreator: serverReached,
            effect: () => void dispatch(onOnline()),
          }),
        ) as unknown as UnsubscribeListener;
        // The phone's word is a hint: a hall's network may reach our server and nothing else.
        const stopWatching = http.watchReachability((isReachable) => {
          if (isReachable !== isOnline()) void dispatch(probe());
        });
        const probing = setInterval(() => {
          if (!isOnline()) void dispatch(probe());
        }, PROBE_INTERVAL);
        const appState = AppState.addEventListener('change', (state) =>
          dispatch(state === 'active' ? onFocus() : onFocusLost()),
        );
        // Android can discard the screens and keep the store, which then misses the app's return.
        if (
          AppState.currentState === 'active' &&
          !getState().api.config.focused
        )
          dispatch(onFocus());
        return () => {
          stopReloading();
          stopWatching();
          clearInterval(probing);
          appState.remove();
        };
      },
    );
}
