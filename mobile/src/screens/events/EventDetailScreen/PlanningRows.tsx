import type { Ticket } from '@arengo/contract/tickets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';
import { useUser } from '../../../hooks/useSession';
import { capitalized } from '../../../utils/capitalized';
import { hasEnded } from '../../../utils/events';
import { mayRemind } from '../../../utils/tickets';
import { RemindersSheet } from '../RemindersSheet';
import { useAddToCalendar } from '../useAddToCalendar';
import { useReminderChoices } from '../useReminderChoices';
import type { PartProps } from './PartProps';

export function PlanningRows({
  event,
  booking: { ticket, now },
}: PartProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const addToCalendar = useAddToCalendar(event);
  if (event.status === 'cancelled' || hasEnded(event, now)) return null;

  return (
    <ListGroup>
      {ticket && mayRemind(ticket, now) && <RemindersRow ticket={ticket} />}
      <ListRow
        icon="calendar-outline"
        title={t('events.addToCalendar')}
        detail={isOnline ? undefined : t('common.offline.needsConnection')}
        disabled={!isOnline}
        onPress={addToCalendar}
      />
    </ListGroup>
  );
}

function RemindersRow({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const isTopicOn = useUser()?.notif_prefs.events;
  const { saved, choices } = useReminderChoices(ticket);
  const coming = choices
    .filter(({ reminder, hasPassed }) => saved.includes(reminder) && !hasPassed)
    .map(({ reminder }) => t(`events.reminders.names.${reminder}`))
    .join(', ');

  return (
    <>
      <ListRow
        icon="alarm-outline"
        title={t('events.reminders.title')}
        detail={
          isTopicOn
            ? capitalized(coming.toLowerCase()) || t('events.reminders.none')
            : t('events.topicOff.title')
        }
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <RemindersSheet ticket={ticket} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
