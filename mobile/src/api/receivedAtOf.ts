import { offlineCache } from './offlineCache';

/** When a query's data came from the server, in this run of the app or an earlier one. */
export function receivedAtOf(query: {
  currentData?: unknown;
  fulfilledTimeStamp?: number;
}): number {
  return (
    query.fulfilledTimeStamp ?? offlineCache.receivedAt(query.currentData) ?? 0
  );
}
