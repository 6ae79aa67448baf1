import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventsInfiniteQuery } from '../../../api/events.api';
import {
  EmptyState,
  PagedList,
  Panel,
  Screen,
  SectionTitle,
} from '../../../components';
import { DoorEventCard } from './DoorEventCard';
import { useSavedEvents } from './useSavedEvents';

export function DoorEventsScreen(): ReactElement {
  const { t } = useTranslation();
  const upcoming = useEventsInfiniteQuery({ query: {} });
  const saved = useSavedEvents();

  const header =
    saved.length === 0 ? (
      <Panel
        icon="cloud-download-outline"
        title={t('door.pick.title')}
        message={t('door.pick.message')}
      />
    ) : (
      <>
        <SectionTitle>{t('door.pick.onThisPhone')}</SectionTitle>
        {saved.map((picked) => (
          <DoorEventCard key={picked.event.id} {...picked} />
        ))}
      </>
    );

  return (
    <Screen title={t('door.title')} scroll={false}>
      <PagedList
        query={upcoming}
        header={header}
        arrange={(events) =>
          events.filter(({ id }) => !saved.some(({ event }) => event.id === id))
        }
        sectionOf={() => t('door.pick.upcoming')}
        renderItem={(event) => <DoorEventCard event={event} />}
        empty={
          saved.length > 0 ? (
            <></>
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t('door.pick.emptyTitle')}
              message={t('door.pick.emptyMessage')}
              action={{
                label: t('common.checkAgain'),
                onPress: () => upcoming.refetch(),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
