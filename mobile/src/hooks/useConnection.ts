import { retryConnection } from '../reducers/watchConnection';
import { useAppDispatch, useAppSelector } from './useStore';

/** False from a request that got no answer until the next one that does. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}

export function useRetryConnection(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () => dispatch(retryConnection());
}
