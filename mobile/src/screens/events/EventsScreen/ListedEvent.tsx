import type { Ticket } from '@arengo/contract/tickets';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import {
  hasStarted,
  isNearlyFull,
  type EventOutline,
} from '../../../utils/events';
import { ChangedBadge } from '../ChangedBadge';
import { TicketBadge } from '../TicketBadge';
import { EventCard } from './EventCard';

interface Props {
  event: EventOutline;
  ticket?: Ticket;
  now: number;
}

export const ListedEvent = memo(function ListedEvent(
  props: Props,
): ReactElement {
  const navigation = useNavigation();
  const { event } = props;
  return (
    <EventCard
      event={event}
      onPress={() => navigation.navigate('EventDetail', { id: event.id })}
    >
      <Badges {...props} />
    </EventCard>
  );
});

function Badges({ event, ticket, now }: Props): ReactElement {
  const { t } = useTranslation();
  if (event.status === 'cancelled')
    return <Badge tone="bad" label={t('events.badges.cancelled')} />;

  const isUnderWay = hasStarted(event, now);
  return (
    <>
      {ticket?.status === 'valid' ? (
        <Badge tone="good" label={t('events.badges.booked')} />
      ) : (
        ticket && <TicketBadge ticket={ticket} now={now} />
      )}
      <ChangedBadge event={event} ticket={ticket} />
      {isUnderWay && <Badge tone="info" label={t('events.badges.started')} />}
      {!isUnderWay && !ticket && <Terms event={event} />}
    </>
  );
}

/** What matters only to someone who might still book. */
function Terms({ event }: { event: EventOutline }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { members_only, price_cents, seats_left } = event;
  return (
    <>
      {members_only && <Badge tone="info" label={t('events.badges.members')} />}
      {seats_left === 0 ? (
        <Badge tone="bad" label={t('events.badges.full')} />
      ) : (
        <Badge
          label={price_cents ? format.money(price_cents) : t('events.free')}
        />
      )}
      {seats_left && isNearlyFull(event) ? (
        <Badge
          tone="warn"
          label={t('events.badges.seatsLeft', {
            count: seats_left,
            left: format.count(seats_left),
          })}
        />
      ) : null}
    </>
  );
}
