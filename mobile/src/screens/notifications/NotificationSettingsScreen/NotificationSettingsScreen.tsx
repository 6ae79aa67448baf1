import { topicSchema, type Topic } from '@arengo/contract/accounts';
import { QUIET_HOURS } from '@arengo/contract/notifications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendTestNoticeMutation } from '../../../api/notifications.api';
import { useUpdateMeMutation } from '../../../api/profile.api';
import { ListGroup, ListRow, Screen, Text } from '../../../components';
import type { IconName } from '../../../components/basics/Icon';
import { useIsOnline } from '../../../hooks/useConnection';
import { useMyTickets } from '../../../hooks/useMyTickets';
import { useNow } from '../../../hooks/useNow';
import { useUser } from '../../../hooks/useSession';
import { hasEnded } from '../../../utils/events';
import { holdsSeat } from '../../../utils/tickets';
import { PermissionBanner } from '../PermissionBanner';
import { EventPreferences } from './EventPreferences';
import { EventsOffSheet } from './EventsOffSheet';
import { PreferenceSwitch } from './PreferenceSwitch';

const ICONS: Record<Topic, IconName> = {
  events: 'calendar-outline',
  news: 'newspaper-outline',
  community: 'chatbubbles-outline',
  candidacy: 'ribbon-outline',
};

const NIGHT = [QUIET_HOURS.from, QUIET_HOURS.until]
  .map((hour) => `${String(hour).padStart(2, '0')}:00`)
  .join(' – ');

export function NotificationSettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const isOnline = useIsOnline();
  const held = useMyTickets().tickets.filter(
    (ticket) => holdsSeat(ticket, now) && !hasEnded(ticket.event, now),
  );
  const [isWarning, setWarning] = useState(false);
  const [updateMe] = useUpdateMeMutation();
  const [sendTest] = useSendTestNoticeMutation();
  if (!user) return null;

  function switchTopic(topic: Topic, isOn: boolean): unknown {
    if (topic === 'events' && !isOn && held.length > 0) return setWarning(true);
    return updateMe({ body: { notif_prefs: { [topic]: isOn } } }).unwrap();
  }

  return (
    <Screen title={t('notifications.settings.title')}>
      <PermissionBanner />

      <ListGroup title={t('notifications.settings.topics')}>
        {topicSchema.options.map((topic) => (
          <PreferenceSwitch
            key={topic}
            icon={ICONS[topic]}
            title={t(`notifications.topics.${topic}.name`)}
            detail={t(`notifications.topics.${topic}.detail`)}
            value={user.notif_prefs[topic]}
            onChange={(isOn) => switchTopic(topic, isOn)}
          />
        ))}
      </ListGroup>

      <EventPreferences user={user} />

      <ListGroup title={t('notifications.settings.delivery')}>
        <PreferenceSwitch
          icon="moon-outline"
          title={t('notifications.settings.quietHours')}
          detail={NIGHT}
          value={user.quiet_hours}
          onChange={(quiet_hours) =>
            updateMe({ body: { quiet_hours } }).unwrap()
          }
        />
        <ListRow
          icon="paper-plane-outline"
          title={t('notifications.settings.test')}
          disabled={!isOnline}
          onPress={() => sendTest().unwrap()}
        />
      </ListGroup>
      <Text variant="small" color="muted">
        {t('notifications.settings.quietNote')}
      </Text>

      {isWarning && (
        <EventsOffSheet tickets={held} onClose={() => setWarning(false)} />
      )}
    </Screen>
  );
}
