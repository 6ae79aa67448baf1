import { SECOND } from '@arengo/contract/time';
import { useEffect, type ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useConnection';
import { useDoorDesk, useStaffId } from '../../hooks/useDoor';
import { useNow } from '../../hooks/useNow';

function DeskUpkeep(): null {
  const desk = useDoorDesk();
  const isOnline = useIsOnline();
  const now = useNow(15 * SECOND);

  useEffect(() => {
    if (isOnline) desk.syncAll().catch(console.warn);
    desk.forgetPastEvents().catch(console.warn);
  }, [desk, isOnline, now]);
  return null;
}

/** Sends waiting scans and removes the lists of past events, whatever screen is open. */
export function DoorUpkeep(): ReactElement | null {
  const staffId = useStaffId();
  return staffId ? <DeskUpkeep key={staffId} /> : null;
}
