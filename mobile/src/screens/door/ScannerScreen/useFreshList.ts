import { doorSocket } from '@arengo/contract/door';
import { SECOND } from '@arengo/contract/time';
import { useEffect } from 'react';
import type { Door } from '../../../door/Door';
import { useIsOnline } from '../../../hooks/useConnection';
import { useNow } from '../../../hooks/useNow';
import { useSocket } from '../../../hooks/useSocket';

/** Reads the list's changes whenever the counts move, and now and then for those that move no count. */
export function useFreshList(eventId: string, door: Door): void {
  const isOnline = useIsOnline();
  const now = useNow(20 * SECOND);

  // Offline too: a link too slow for the rest of the app can still carry them.
  useEffect(() => void door.refresh(), [door, isOnline, now]);

  useSocket(doorSocket, {
    params: { id: eventId },
    onMessage({ counts }) {
      door.takeCounts(counts);
      void door.refresh();
    },
  });
}
