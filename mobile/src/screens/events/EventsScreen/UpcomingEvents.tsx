import type { MovementEvent } from '@arengo/contract/events';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventsInfiniteQuery } from '../../../api/events.api';
import { EmptyState, PagedList } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useMyTickets } from '../../../hooks/useMyTickets';
import { useNow } from '../../../hooks/useNow';
import { capitalized } from '../../../utils/capitalized';
import { hasEnded, periodOf } from '../../../utils/events';
import { EventFilters, type EventFilter } from './EventFilters';
import { ListedEvent } from './ListedEvent';

export function UpcomingEvents(): ReactElement {
  const { t } = useTranslation();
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
      // A saved list may be weeks old.
      arrange={(loaded) => loaded.filter((event) => !hasEnded(event, now))}
      sectionOf={sectionOf}
      renderItem={(event) => (
        <ListedEvent event={event} ticket={ticketFor(event.id)} now={now} />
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
