import type { UnknownAction } from '@reduxjs/toolkit';
import { offlineCache, shelfOf } from '../api/offlineCache';
import type { Listen } from './store';

function isSavedCopy({ meta }: UnknownAction): boolean {
  return typeof meta === 'object' && meta !== null && 'isSavedCopy' in meta;
}

/** Saves a query's data however it changed: by a reply, a patch or an upsert. */
export function offlineListeners(listen: Listen): void {
  listen({
    predicate: (action, state, before) =>
      state.api.queries !== before.api.queries && !isSavedCopy(action),
    effect: (_action, { getState, getOriginalState }) => {
      const before = getOriginalState().api.queries;
      for (const [key, entry] of Object.entries(getState().api.queries)) {
        const isUnchanged =
          entry?.data === before[key]?.data &&
          entry?.fulfilledTimeStamp === before[key]?.fulfilledTimeStamp;
        if (entry?.data === undefined || isUnchanged) continue;
        const shelf = shelfOf(key);
        const receivedAt = entry.fulfilledTimeStamp ?? Date.now();
        if (shelf)
          void offlineCache.save(shelf, key, { data: entry.data, receivedAt });
      }
    },
  });
}
