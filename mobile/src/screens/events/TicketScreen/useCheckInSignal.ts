import type { TicketStatus } from '@arengo/contract/tickets';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../helpers/toast';

/** At the door the screen faces the staff, so its holder is told by touch and by voice too. */
export function useCheckInSignal(status: TicketStatus): void {
  const { t } = useTranslation();
  const earlier = useRef(status);

  useEffect(() => {
    if (earlier.current === 'valid' && status === 'checked_in') {
      showToast(t('events.ticket.welcome'));
      notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
    }
    earlier.current = status;
  }, [status, t]);
}
