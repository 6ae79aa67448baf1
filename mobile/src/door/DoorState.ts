import type { DoorCounts, DoorEvent } from '@arengo/contract/door';
import { letsIn, type Knowledge } from './decideAlone';
import type { Outcome } from './Outcome';
import type { ListHead } from './SavedList';

export type ListState =
  { kind: 'none' | 'partial' | 'tooLarge' } | { kind: 'saved'; at: number };

/** What the screens show of one event's door. */
export interface DoorState {
  isLoaded: boolean;
  event?: DoorEvent;
  counts?: DoorCounts;
  list: ListState;
  /** The ids of the scans that the server has not confirmed. */
  waiting: string[];
  recent: Outcome[];
  isSlow: boolean;
  /** Why the last attempt to sync or to update the list failed. */
  failure?: unknown;
}

export const UNLOADED: DoorState = {
  isLoaded: false,
  list: { kind: 'none' },
  waiting: [],
  recent: [],
  isSlow: false,
};

export function listStateOf(head?: ListHead): ListState {
  if (!head) return { kind: 'none' };
  if (head.complete) return { kind: 'saved', at: head.complete.at };
  return { kind: head.isTooLarge ? 'tooLarge' : 'partial' };
}

/** The server's counts, with the people whom this phone has admitted since, each once. */
export function countsWithOwnScans(
  counts: DoorCounts,
  { list, waiting }: Knowledge,
): DoorCounts {
  if (!list.head?.complete) return counts;
  const { byId, checkedIn } = list.entries;
  const unsent = waiting.filter(
    (own) => letsIn(own) && byId.get(own.ticketId ?? '')?.status === 'valid',
  );
  return { ...counts, checked_in: checkedIn + unsent.length };
}
