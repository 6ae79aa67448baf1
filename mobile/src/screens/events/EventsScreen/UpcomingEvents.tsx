import type { MovementEvent } from '@arengo/contract/events';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventsInfiniteQuery } from '../../../api/events.api';
import { EmptyState, PagedList } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useMyTickets } from '../../../hooks/useMyTickets';
import { useNow } from '../../../hooks/useNow';
import { capitalized } from '../../../utils/capitalized';
import { periodOf } from '../../../utils/events';
import { EventBadges } from './EventBadges';
import { EventCard } from './EventCard';
import { EventFilters, type EventFilter } from './EventFilters';

export function UpcomingEvents(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const [filter, setFilter] = useState<EventFilter>({});
  const events = useEventsInfiniteQuery({ query: filter });
  const { ticketFor } = useMyTickets();

  const sectionOf = (event: MovementEvent): string =>
    capitalized(
      t(`events.periods.${periodOf(event, now, format.timeZone)}`, {
        month: format.instant(event.starts_at, 'month'),
        monthYear: format.instant(event.starts_at, 'monthYear'),
      }),
    );
  const lack = filter.type || filter.region ? 'noMatch' : 'noEvents';

  return (
    <PagedList
      query={events}
      header={<EventFilters value={filter} onChange={setFilter} />}
      sectionOf={sectionOf}
      renderItem={(event) => (
        <EventCard
          event={event}
          onPress={() => navigation.navigate('EventDetail', { id: event.id })}
        >
          <EventBadges event={event} ticket={ticketFor(event.id)} now={now} />
        </EventCard>
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t(`events.${lack}.title`)}
          message={t(`events.${lack}.message`)}
          action={{
            label: t(`events.${lack}.action`),
            onPress: () =>
              lack === 'noMatch' ? setFilter({}) : events.refetch(),
          }}
        />
      }
    />
  );
}
