import { dayOf } from '@arengo/contract/time';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ProgressBar, Text, type IconName } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { capitalized } from '../../../utils/capitalized';
import { hasStarted } from '../../../utils/events';
import { useOtherYear } from '../useOtherYear';
import type { PartProps } from './PartProps';
import { styles } from './styles';

export function EventFacts({ event, booking }: PartProps): ReactElement {
  const { capacity, seats_left } = event;
  const isOpen =
    event.status === 'published' && !hasStarted(event, booking.now);
  return (
    <View style={styles.facts}>
      <When event={event} />
      <Fact
        icon="location-outline"
        title={event.venue}
        detail={`${event.city}, ${event.region}`}
      />
      {isOpen && <Seats left={seats_left} capacity={capacity} />}
    </View>
  );
}

function When({ event }: Pick<PartProps, 'event'>): ReactElement {
  const { t } = useTranslation();
  const { instant, timeZone } = useFormat();
  const { starts_at, ends_at } = event;
  const year = useOtherYear(starts_at);
  const date = capitalized(instant(starts_at, 'weekdayDateLong'));
  const start = instant(starts_at, 'time');
  return (
    <Fact
      icon="calendar-outline"
      title={year ? `${date} ${year}` : date}
      detail={
        dayOf(starts_at, timeZone) === dayOf(ends_at, timeZone)
          ? `${start} – ${instant(ends_at, 'time')}`
          : t('events.fromUntil', {
              start,
              end: instant(ends_at, 'weekdayDateTime'),
            })
      }
    />
  );
}

function Seats({
  left,
  capacity,
}: Record<'left' | 'capacity', number | null>): ReactElement {
  const { t } = useTranslation();
  const { count } = useFormat();
  if (left === null || capacity === null)
    return <Fact icon="people-outline" title={t('events.seats.unlimited')} />;

  const title = t('events.seats.left', {
    count: left,
    left: count(left),
    capacity: count(capacity),
  });
  return (
    <Fact icon="people-outline" title={left ? title : t('events.seats.none')}>
      <View style={styles.gauge}>
        <ProgressBar
          value={1 - left / capacity}
          label={t('events.seats.taken')}
        />
      </View>
    </Fact>
  );
}

interface FactProps {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}

function Fact({ icon, title, detail, children }: FactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} />
      <View style={styles.grow}>
        <Text variant="bodyStrong" selectable>
          {title}
        </Text>
        {children ??
          (detail && (
            <Text variant="small" color="textSoft">
              {detail}
            </Text>
          ))}
      </View>
    </View>
  );
}
