import { offlineCache, shelfOf } from '../api/offlineCache';
import type { Listen } from './store';

/** Saves a query's data however it changed: by a reply, a patch or an upsert. */
export function offlineListeners(listen: Listen): void {
  listen({
    predicate: (_action, state, before) =>
      state.api.queries !== before.api.queries,
    effect: (_action, { getState, getOriginalState }) => {
      const before = getOriginalState().api.queries;
      for (const [key, entry] of Object.entries(getState().api.queries)) {
        const shelf = shelfOf(key);
        const { data, fulfilledTimeStamp } = entry ?? {};
        const isUnchanged =
          data === before[key]?.data &&
          fulfilledTimeStamp === before[key]?.fulfilledTimeStamp;
        // Unknown only when the change is the saved copy itself being shown.
        const receivedAt =
          fulfilledTimeStamp ?? offlineCache.receivedAt(before[key]?.data);
        if (shelf && data !== undefined && receivedAt && !isUnchanged)
          void offlineCache.save(shelf, key, { data, receivedAt });
      }
    },
  });
}
