import { searchWords, type DoorEntry } from '@arengo/contract/door';
import { useDeferredValue, useEffect, useState } from 'react';
import { useDoorSearchQuery } from '../../../api/door.api';
import { useIsOnline } from '../../../hooks/useConnection';
import { useDoor } from '../../../hooks/useDoor';

const TYPING_PAUSE = 350;

interface NameSearch {
  matches: DoorEntry[];
  /** What to say when there are none. */
  without: 'idle' | 'searching' | 'nobody' | 'noList';
}

/** Searches the saved list, and asks the server only when the phone lacks a whole one. */
export function useNameSearch(eventId: string, text: string): NameSearch {
  const [{ list, isLoaded }, door] = useDoor(eventId);
  const typed = useDeferredValue(text);
  const [settled, setSettled] = useState('');
  const isBlank = searchWords(typed).length === 0;
  const asksServer =
    useIsOnline() && isLoaded && list.kind !== 'saved' && !isBlank;
  const remote = useDoorSearchQuery(
    { params: { id: eventId }, body: { text: typed } },
    { skip: !asksServer || settled !== typed },
  );

  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  function without(): NameSearch['without'] {
    if (isBlank) return 'idle';
    if (list.kind === 'saved' || remote.currentData) return 'nobody';
    return !isLoaded || (asksServer && !remote.error) ? 'searching' : 'noList';
  }

  return {
    matches: door.search(typed, remote.currentData?.matches),
    without: without(),
  };
}
