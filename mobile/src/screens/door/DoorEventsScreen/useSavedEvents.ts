import type { DoorEvent } from '@arengo/contract/door';
import { SECOND } from '@arengo/contract/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showError } from '../../../helpers/toast';
import { useDoorDesk } from '../../../hooks/useDoor';
import { useNow } from '../../../hooks/useNow';

export interface SavedEvent {
  event: DoorEvent;
  savedAt?: number;
  waiting?: number;
}

/** The events picked before on this phone, which stay here with no signal and past their planned end. */
export function useSavedEvents(): SavedEvent[] {
  const desk = useDoorDesk();
  const isFocused = useIsFocused();
  const now = useNow(3 * SECOND);
  const [saved, setSaved] = useState<SavedEvent[]>([]);

  useEffect(() => {
    if (!isFocused) return;
    desk.savedLists().then(
      (heads) =>
        setSaved(
          heads.map(({ event, complete }) => ({
            event,
            savedAt: complete?.at,
            waiting: desk.queue.of(event.id).length,
          })),
        ),
      showError,
    );
  }, [desk, isFocused, now]);
  return saved;
}
