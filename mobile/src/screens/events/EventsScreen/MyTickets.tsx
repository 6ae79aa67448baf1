import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Badge, EmptyState, PagedList } from '../../../components';
import { useMyTickets } from '../../../hooks/useMyTickets';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../hooks/useSession';
import { arrangeTickets, ticketGroup } from '../../../utils/tickets';
import { ChangedBadge } from '../ChangedBadge';
import { TicketBadge } from '../TicketBadge';
import { EventCard } from './EventCard';
import { styles } from './styles';

interface Props {
  onBrowse: () => void;
}

export function MyTickets({ onBrowse }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  const { query } = useMyTickets();

  if (!user)
    return (
      <ScrollView contentContainerStyle={styles.invitation}>
        <EmptyState
          icon="ticket-outline"
          title={t('events.myTickets.visitorTitle')}
          message={t('events.myTickets.visitorMessage')}
          action={{
            label: t('common.signIn'),
            onPress: () => navigation.navigate('Welcome'),
          }}
        />
      </ScrollView>
    );

  return (
    <PagedList
      query={query}
      arrange={(tickets) => arrangeTickets(tickets, now)}
      sectionOf={(ticket) =>
        t(`events.myTickets.groups.${ticketGroup(ticket, now)}`)
      }
      renderItem={(ticket) => (
        <EventCard
          event={ticket.event}
          onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
        >
          {ticket.release_cause === 'event_cancelled' ? (
            <Badge tone="bad" label={t('events.cancelled.title')} />
          ) : (
            <TicketBadge ticket={ticket} now={now} />
          )}
          {ticketGroup(ticket, now) === 'upcoming' && (
            <ChangedBadge event={ticket.event} ticket={ticket} />
          )}
        </EventCard>
      )}
      empty={
        <EmptyState
          icon="ticket-outline"
          title={t('events.myTickets.emptyTitle')}
          message={t('events.myTickets.emptyMessage')}
          action={{ label: t('events.myTickets.browse'), onPress: onBrowse }}
        />
      }
    />
  );
}
