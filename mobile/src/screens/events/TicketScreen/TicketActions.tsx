import type { Ticket } from '@arengo/contract/tickets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';
import { hasStarted } from '../../../utils/events';
import { holdsSeat, mayCancel, mayRemind } from '../../../utils/tickets';
import { RemindersSheet } from '../RemindersSheet';
import { useAddToCalendar } from '../useAddToCalendar';
import { useOpenBooking } from '../useOpenBooking';
import { CancelSheet } from './CancelSheet';
import { useOpenEvent } from './useOpenEvent';

interface Props {
  ticket: Ticket;
  now: number;
}

export function TicketActions({ ticket, now }: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openBooking = useOpenBooking();
  const openEvent = useOpenEvent(ticket);
  const addToCalendar = useAddToCalendar(ticket.event);
  const [sheet, setSheet] = useState<'reminders' | 'cancel'>();
  const close = (): void => setSheet(undefined);

  if (!holdsSeat(ticket, now)) {
    const { event } = ticket;
    return event.status === 'published' && !hasStarted(event, now) ? (
      <Button
        variant="white"
        label={t('events.ticket.bookAgain')}
        onPress={openEvent}
      />
    ) : null;
  }

  const action = { variant: 'outline', disabled: !isOnline } as const;
  const isUnpaid = ticket.status === 'pending_payment';
  const isCancellable = mayCancel(ticket, now);
  return (
    <>
      {!isOnline && (isCancellable || isUnpaid) && (
        <Text variant="small" color="onDarkSoft" centered>
          {t(
            isUnpaid
              ? 'common.offline.needsConnection'
              : 'events.ticket.offline',
          )}
        </Text>
      )}
      {isUnpaid && (
        <Button
          {...action}
          variant="white"
          label={t('events.hold.pay')}
          onPress={() => openBooking(ticket)}
        />
      )}
      {mayRemind(ticket, now) && (
        <>
          <Button
            {...action}
            icon="calendar-outline"
            label={t('events.addToCalendar')}
            onPress={addToCalendar}
          />
          <Button
            {...action}
            icon="alarm-outline"
            label={t('events.reminders.title')}
            onPress={() => setSheet('reminders')}
          />
        </>
      )}
      {isCancellable && (
        <Button
          {...action}
          label={t('events.cancel.action')}
          onPress={() => setSheet('cancel')}
        />
      )}
      {sheet === 'reminders' && (
        <RemindersSheet ticket={ticket} onClose={close} />
      )}
      {sheet === 'cancel' && <CancelSheet ticket={ticket} onClose={close} />}
    </>
  );
}
