import type { MovementEvent } from '@arengo/contract/events';
import { shallowEqual } from 'react-redux';
import { eventsApi, useEventQuery } from '../../../api/events.api';
import type { ShownQuery } from '../../../hooks/useShownQuery';
import { useAppSelector } from '../../../hooks/useStore';
import type { RootState } from '../../../reducers/store';
import { itemsOf } from '../../../utils/itemsOf';

interface Copy {
  currentData?: MovementEvent;
  fulfilledTimeStamp?: number;
}

function listedCopies(state: RootState, id: string): Copy[] {
  return eventsApi.util.selectCachedArgsForQuery(state, 'events').map((arg) => {
    const list = eventsApi.endpoints.events.select(arg)(state);
    return {
      currentData: itemsOf(list.data).find((event) => event.id === id),
      fulfilledTimeStamp: list.fulfilledTimeStamp,
    };
  });
}

function newest(copies: Copy[]): Copy | undefined {
  const timeOf = (copy: Copy): number => copy.fulfilledTimeStamp ?? 0;
  return copies
    .filter((copy) => copy.currentData)
    .sort((one, other) => timeOf(other) - timeOf(one))[0];
}

/** The newest copy of an event, its own or a list's, so that it opens at once, also offline. */
export function useEvent(id: string): ShownQuery<MovementEvent> {
  const query = useEventQuery({ params: { id } });
  const listed = useAppSelector(
    (state) => newest(listedCopies(state, id)) ?? {},
    shallowEqual,
  );
  return { ...query, ...newest([query, listed]) };
}
