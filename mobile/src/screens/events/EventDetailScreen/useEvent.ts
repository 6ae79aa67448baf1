import type { MovementEvent } from '@arengo/contract/events';
import { shallowEqual } from 'react-redux';
import { eventsApi, useEventQuery } from '../../../api/events.api';
import { receivedAtOf } from '../../../api/receivedAtOf';
import type { ShownQuery } from '../../../hooks/useShownQuery';
import { useAppSelector } from '../../../hooks/useStore';
import type { RootState } from '../../../reducers/store';
import { itemsOf } from '../../../utils/itemsOf';

interface Copy {
  event?: MovementEvent;
  receivedAt: number;
}

function listedCopies(state: RootState, id: string): Copy[] {
  return eventsApi.util.selectCachedArgsForQuery(state, 'events').map((arg) => {
    const list = eventsApi.endpoints.events.select(arg)(state);
    return {
      event: itemsOf(list.data).find((event) => event.id === id),
      receivedAt: receivedAtOf({ ...list, currentData: list.data }),
    };
  });
}

function newest(copies: (Copy | undefined)[]): Copy | undefined {
  return copies
    .filter((copy): copy is Copy => !!copy?.event)
    .sort((one, other) => other.receivedAt - one.receivedAt)[0];
}

/** The newest copy of an event, its own or a list's, so that it opens at once, also offline. */
export function useEvent(id: string): ShownQuery<MovementEvent> {
  const query = useEventQuery({ params: { id } });
  const listed = useAppSelector(
    (state) => newest(listedCopies(state, id)),
    shallowEqual,
  );
  const own = { event: query.currentData, receivedAt: receivedAtOf(query) };
  const copy = newest([own, listed]);
  return {
    ...query,
    currentData: copy?.event,
    fulfilledTimeStamp: copy?.receivedAt,
  };
}
