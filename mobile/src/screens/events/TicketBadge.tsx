import type { Ticket } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';
import type { Tone } from '../../constants';
import { ticketStanding, type TicketStanding } from '../../utils/tickets';

const TONES: Record<TicketStanding, Tone> = {
  pending_payment: 'warn',
  hold_expired: 'neutral',
  valid: 'good',
  checked_in: 'good',
  ended: 'neutral',
  cancelled: 'bad',
  refunded: 'neutral',
};

interface Props {
  ticket: Ticket;
  now: number;
}

export function TicketBadge({ ticket, now }: Props): ReactElement {
  const { t } = useTranslation();
  const standing = ticketStanding(ticket, now);
  return (
    <Badge
      tone={TONES[standing]}
      label={t(`events.ticket.standings.${standing}`)}
    />
  );
}
