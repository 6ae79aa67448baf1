import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components';
import { hasEnded } from '../../../utils/events';
import { EventChanges } from '../EventChanges';
import { RefundNote } from '../RefundNote';
import type { PartProps } from './PartProps';

/** What has become of the event itself, ahead of everything else about it. */
export function EventNotices({ event, booking }: PartProps): ReactElement {
  const { t } = useTranslation();
  if (event.status === 'cancelled')
    return (
      <Panel
        tone="bad"
        icon="close-circle-outline"
        title={t('events.cancelled.title')}
        message={event.cancel_reason || t('events.cancelled.noReason')}
      >
        {booking.lostTicket && (
          <RefundNote ticket={booking.lostTicket} variant="smallStrong" />
        )}
      </Panel>
    );
  if (hasEnded(event, booking.now))
    return <Panel icon="flag-outline" title={t('events.ended')} />;
  return (
    <>
      {booking.obstacle === 'event_started' && (
        <Panel tone="info" icon="time-outline" title={t('events.started')} />
      )}
      <EventChanges event={event} ticket={booking.ticket} />
    </>
  );
}
