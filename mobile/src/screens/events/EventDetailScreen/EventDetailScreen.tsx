import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryView, Screen } from '../../../components';
import { shareLink } from '../../../helpers/shareLink';
import type { ScreenProps } from '../../../navigations/params';
import { BookingBar } from './BookingBar';
import { EventDescription } from './EventDescription';
import { EventFacts } from './EventFacts';
import { EventHeadline } from './EventHeadline';
import { EventNotices } from './EventNotices';
import { PlanningRows } from './PlanningRows';
import { SeatPanel } from './SeatPanel';
import { useBookingState } from './useBookingState';
import { useEvent } from './useEvent';

export function EventDetailScreen({
  route,
}: ScreenProps<'EventDetail'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const query = useEvent(id);
  const loaded = query.currentData;
  const booking = useBookingState(id, loaded);

  return (
    <Screen
      title={loaded ? undefined : t('events.event')}
      hero={loaded && <EventHeadline event={loaded} />}
      actions={
        loaded && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareLink(loaded.title, `events/${id}`)}
          />
        )
      }
      onRefresh={query.refetch}
      footer={loaded && <BookingBar event={loaded} booking={booking} />}
    >
      <QueryView query={query}>
        {(event) => (
          <>
            <EventNotices event={event} booking={booking} />
            <EventFacts event={event} booking={booking} />
            <SeatPanel event={event} booking={booking} />
            <EventDescription text={event.description} />
            <PlanningRows event={event} booking={booking} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
