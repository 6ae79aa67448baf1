import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTicketQuery } from '../../../api/tickets.api';
import { EmptyState, Panel } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigations/params';
import { capitalized } from '../../../utils/capitalized';
import { isIssued, ticketStanding } from '../../../utils/tickets';
import { HoldCountdown } from '../../events/HoldCountdown';
import { useTicketClock } from '../../events/useTicketClock';
import { Checkout } from './Checkout';
import { Loading } from './Loading';

export function TicketPayment({
  route,
  navigation,
}: ScreenProps<'Payment'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const query = useTicketQuery({ params: { id } });
  const ticket = query.currentData;
  const now = useTicketClock(ticket);
  if (!ticket) return <Loading query={query} />;

  const { event } = ticket;
  const heldUntil =
    ticketStanding(ticket, now) === 'pending_payment' && ticket.hold_expires_at;
  return (
    <Checkout
      purpose="ticket"
      id={id}
      item={{
        title: event.title,
        detail: `${capitalized(format.instant(event.starts_at, 'weekdayDateTime'))}\n${event.city}`,
        cents: ticket.price_cents,
      }}
      isPaid={isIssued(ticket)}
      notice={
        heldUntil ? (
          <Panel tone="warn" icon="hourglass-outline">
            <HoldCountdown until={heldUntil} />
          </Panel>
        ) : (
          <Panel
            tone="warn"
            icon="time-outline"
            title={t('membership.payment.holdEnded')}
            message={t('membership.payment.ifItArrives')}
          />
        )
      }
      closed={
        !heldUntil && (
          <EmptyState
            tone="warn"
            icon="time-outline"
            title={t('membership.payment.holdEnded')}
            message={t('membership.payment.nothingKept')}
            action={{
              label: t('membership.payment.toEvent'),
              onPress: () => navigation.popTo('EventDetail', { id: event.id }),
            }}
          />
        )
      }
      reload={query.refetch}
      onPaid={() => navigation.popTo('Ticket', { id })}
    />
  );
}
