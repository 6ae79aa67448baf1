import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Eyebrow, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { capitalized } from '../../../utils/capitalized';
import type { EventOutline } from '../../../utils/events';
import { useOtherYear } from '../useOtherYear';
import { styles } from './styles';

interface Props {
  event: EventOutline;
  onPress: () => void;
  /** Its badges. */
  children: ReactNode;
}

export function EventCard({ event, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { instant } = useFormat();
  const { starts_at } = event;
  const year = useOtherYear(starts_at);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.date}>
        <Text variant="captionStrong" color="primary" style={styles.month}>
          {instant(starts_at, 'monthShort')}
        </Text>
        <Text variant="title" color="primary">
          {instant(starts_at, 'dayNumber')}
        </Text>
        {year ? (
          <Text variant="caption" color="primary">
            {year}
          </Text>
        ) : null}
      </View>
      <View style={styles.words}>
        <Eyebrow>{t(`events.types.${event.type}`)}</Eyebrow>
        <Text variant="subheading" color="primary" numberOfLines={4}>
          {event.title}
        </Text>
        <Text variant="small" color="textSoft">
          {`${capitalized(instant(starts_at, 'weekdayTime'))} · ${event.city}`}
        </Text>
        <View style={styles.badges}>{children}</View>
      </View>
    </Card>
  );
}
