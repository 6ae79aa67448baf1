import type { Ticket } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components';
import { hasEnded } from '../../../utils/events';
import { CheckedInPanel } from '../CheckedInPanel';
import { HoldCountdown } from '../HoldCountdown';
import { TopicOffPanel } from '../TopicOffPanel';
import { MembersPanel } from './MembersPanel';
import type { PartProps } from './PartProps';

/** The person's seat, or what stands between them and one. */
export function SeatPanel({ event, booking }: PartProps): ReactElement | null {
  const { t } = useTranslation();
  const { ticket, obstacle, isWaitingForSeat, now } = booking;

  if (ticket?.checked_in_at)
    return <CheckedInPanel at={ticket.checked_in_at} />;
  if (ticket) return hasEnded(event, now) ? null : <HeldSeat ticket={ticket} />;
  if (obstacle === 'event_cancelled' || obstacle === 'event_started')
    return null;
  return (
    <>
      {obstacle === 'event_full' && (
        <Panel
          tone={isWaitingForSeat ? 'info' : 'warn'}
          icon={isWaitingForSeat ? 'notifications' : 'alert-circle-outline'}
          title={t('events.full.title')}
          message={t(`events.full.${isWaitingForSeat ? 'waiting' : 'message'}`)}
        />
      )}
      {isWaitingForSeat && <TopicOffPanel />}
      {event.members_only && <MembersPanel membership={booking.membership} />}
    </>
  );
}

function HeldSeat({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  return ticket.status === 'pending_payment' && ticket.hold_expires_at ? (
    <Panel
      tone="warn"
      icon="hourglass-outline"
      message={t('events.ticket.standings.pending_payment')}
    >
      <HoldCountdown until={ticket.hold_expires_at} />
    </Panel>
  ) : (
    <Panel
      tone="good"
      icon="ticket-outline"
      title={t('events.booked.title')}
      message={t('events.booked.message')}
    />
  );
}
