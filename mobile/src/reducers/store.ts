import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { callApi } from '../api/callApi';
import type { Services, ServicesFactory } from '../services/Services';
import { connectionSlice } from './connection.reducer';
import { LISTENERS } from './listeners';
import { sessionSlice } from './session.reducer';

const reducer = combineSlices(baseApi, connectionSlice, sessionSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
export type Listen = TypedStartListening<RootState, AppDispatch, Services>;

export interface Runtime {
  store: Store<RootState> & { dispatch: AppDispatch };
  services: Services;
}

export function createRuntime(createServices: ServicesFactory): Runtime {
  const services = createServices((...call) =>
    store.dispatch(callApi(...call)),
  );
  const listener = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  LISTENERS.forEach((register) => register(listener.startListening));

  const store: Runtime['store'] = configureStore({
    reducer,
    // The state holds the session's token.
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk every cached list at every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listener.middleware)
        .concat(baseApi.middleware),
  });
  return { store, services };
}
