import { SECOND } from '@arengo/contract/time';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../helpers/toast';
import { useIsOnline } from '../../hooks/useConnection';
import { useDoorDesk, useStaffId } from '../../hooks/useDoor';
import { useNow } from '../../hooks/useNow';

function DeskUpkeep(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const desk = useDoorDesk();
  const isOnline = useIsOnline();
  const now = useNow(15 * SECOND);

  useEffect(() => {
    const tellConflicts = (id: string, count: number): void =>
      showToast(t('door.conflicts.count', { count }), {
        detail: t('door.conflicts.found'),
        icon: 'alert-circle',
        onPress: () => navigation.navigate('Conflicts', { id }),
      });
    // Offline too: a link too slow for the rest of the app can still carry scans.
    desk.syncAll(tellConflicts).catch(console.warn);
    desk.forgetPastEvents().catch(console.warn);
  }, [desk, isOnline, navigation, now, t]);
  return null;
}

/** Sends waiting scans and removes the lists of past events, whatever screen is open. */
export function DoorUpkeep(): ReactElement | null {
  const staffId = useStaffId();
  return staffId ? <DeskUpkeep key={staffId} /> : null;
}
