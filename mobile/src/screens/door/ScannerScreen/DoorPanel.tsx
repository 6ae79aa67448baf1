import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Badge,
  Button,
  Icon,
  ProgressBar,
  Text,
  Touchable,
  type IconName,
} from '../../../components';
import type { ColorName } from '../../../constants';
import type { DoorState } from '../../../door/DoorState';
import { useFormat } from '../../../hooks/useFormat';
import { ListStatus } from './ListStatus';
import { styles } from './styles';

interface ShortcutProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress(): void;
}

function Shortcut({
  icon,
  label,
  color = 'primary',
  onPress,
}: ShortcutProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="smallStrong" color={color} style={styles.shrinks}>
        {label}
      </Text>
    </Touchable>
  );
}

export const DoorPanel = memo(function DoorPanel({
  id,
  state,
}: {
  id: string;
  state: DoorState;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { counts, waiting, event } = state;

  return (
    <ScrollView
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    >
      <View style={styles.figures}>
        {counts && (
          <Text variant="bodyStrong" color="textSoft" style={styles.tally}>
            <Text variant="title" color="primary">
              {format.count(counts.checked_in)}{' '}
            </Text>
            {t('door.ofBooked', { booked: format.count(counts.booked) })}
          </Text>
        )}
        {event?.status === 'cancelled' && (
          <Badge tone="bad" label={t('door.results.event_cancelled')} />
        )}
        {waiting.length > 0 && (
          <Badge
            tone="warn"
            label={t('door.toSync', { waiting: format.count(waiting.length) })}
          />
        )}
      </View>
      {counts && (
        <View style={styles.status}>
          <View style={styles.grows}>
            <ProgressBar
              value={counts.checked_in / counts.booked}
              label={t('door.results.admitted')}
            />
          </View>
          {counts.capacity !== null && (
            <Text variant="caption" color="muted">
              {t('door.capacity', { capacity: format.count(counts.capacity) })}
            </Text>
          )}
        </View>
      )}
      <ListStatus state={state} />
      <View>
        <Button
          variant="soft"
          icon="search"
          label={t('door.find.title')}
          onPress={() => navigation.navigate('FindByName', { id })}
        />
        <View style={styles.shortcuts}>
          <Shortcut
            icon="time-outline"
            label={t('door.recent.title')}
            onPress={() => navigation.navigate('RecentScans', { id })}
          />
          <Shortcut
            icon={counts?.conflicts ? 'alert-circle' : 'alert-circle-outline'}
            color={counts?.conflicts ? 'bad' : undefined}
            label={
              counts?.conflicts
                ? t('door.conflicts.count', { count: counts.conflicts })
                : t('door.conflicts.title')
            }
            onPress={() => navigation.navigate('Conflicts', { id })}
          />
        </View>
      </View>
    </ScrollView>
  );
});
