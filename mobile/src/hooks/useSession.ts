import { signOut, type SignedIn, type User } from '@arengo/contract/accounts';
import { useMemo } from 'react';
import { isApiError } from '../api/apiError';
import { callApi } from '../api/callApi';
import {
  leavingChanged,
  signedIn,
  signedOut,
} from '../reducers/session.reducer';
import { useAppDispatch, useAppSelector } from './useStore';

/** The signed-in person, also offline. Null for a visitor. */
export function useUser(): User | null {
  return useAppSelector((state) => state.session.user);
}

interface SessionActions {
  signIn(session: SignedIn): void;
  /** Ends the session on the server first, since that is what stops its pushes. */
  signOut(): Promise<void>;
  /** Runs a call that ends the session, such as deleting the account, then signs out here. */
  signOutThrough(endSession: () => Promise<unknown>): Promise<void>;
}

export function useSession(): SessionActions {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    const signOutThrough: SessionActions['signOutThrough'] = async (
      endSession,
    ) => {
      dispatch(leavingChanged(true));
      try {
        await endSession();
        dispatch(signedOut({ reason: 'chosen' }));
      } catch (error) {
        if (isApiError(error) && error.status === 401)
          dispatch(signedOut({ reason: 'forced' }));
        throw error;
      } finally {
        dispatch(leavingChanged(false));
      }
    };
    return {
      signIn: (session) => void dispatch(signedIn(session)),
      signOut: () =>
        signOutThrough(() => dispatch(callApi(signOut, undefined))),
      signOutThrough,
    };
  }, [dispatch]);
}
