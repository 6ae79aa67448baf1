import { useEffect } from 'react';
import { useMovementQuery } from '../api/movement.api';
import { useMeQuery } from '../api/profile.api';
import { restoreSession } from '../reducers/restoreSession';
import { watchConnection } from '../reducers/watchConnection';
import { useUser } from './useSession';
import { useAppDispatch, useAppSelector } from './useStore';

/** Restores the session, then keeps the profile and the movement fresh. True once restored. */
export function useLaunch(): boolean {
  const dispatch = useAppDispatch();
  const isRestored = useAppSelector((state) => state.session.isRestored);
  const user = useUser();

  useEffect(() => {
    void dispatch(restoreSession());
    return dispatch(watchConnection());
  }, [dispatch]);
  useMovementQuery(undefined, {
    skip: !isRestored,
    selectFromResult: ({ isUninitialized }) => ({ isUninitialized }),
  });
  useMeQuery(undefined, {
    skip: !user,
    selectFromResult: ({ isUninitialized }) => ({ isUninitialized }),
  });

  return isRestored;
}
