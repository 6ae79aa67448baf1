import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Eyebrow, Icon, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { capitalized } from '../../../utils/capitalized';
import { rowStyles } from '../rowStyles';
import type { SavedEvent } from './useSavedEvents';

export function DoorEventCard({
  event,
  savedAt,
  waiting,
}: SavedEvent): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isCancelled = event.status === 'cancelled';

  return (
    <Card
      style={rowStyles.row}
      onPress={() => navigation.navigate('Scanner', { id: event.id })}
    >
      <View style={rowStyles.words}>
        <Eyebrow>
          {capitalized(format.instant(event.starts_at, 'weekdayDateTime'))}
        </Eyebrow>
        <Text variant="subheading" color="primary">
          {event.title}
        </Text>
        <View style={rowStyles.details}>
          <Text variant="small" color="textSoft">
            {event.city}
          </Text>
          {isCancelled && (
            <Badge tone="bad" label={t('door.results.event_cancelled')} />
          )}
          {!isCancelled && format.daysFromToday(event.starts_at) === 0 && (
            <Badge tone="info" label={t('door.pick.today')} />
          )}
          {savedAt ? (
            <Badge
              tone="good"
              label={t('door.list.saved', { ago: format.ago(savedAt) })}
            />
          ) : null}
          {waiting ? (
            <Badge
              tone="warn"
              label={t('door.toSync', { waiting: format.count(waiting) })}
            />
          ) : null}
        </View>
      </View>
      <Icon name="scan-outline" size={26} />
    </Card>
  );
}
