import {
  reminderSchema,
  type Reminder,
  type User,
} from '@arengo/contract/accounts';
import { regionSchema } from '@arengo/contract/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';
import { capitalized } from '../../../utils/capitalized';
import { ChoicesSheet } from './ChoicesSheet';

const REGIONS = regionSchema.options;
const MOST_REGIONS_NAMED = 4;

export function EventPreferences({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const disabled = !useIsOnline() || !user.notif_prefs.events;
  const [sheet, setSheet] = useState<'regions' | 'reminders'>();
  const close = (): void => setSheet(undefined);
  const regions = user.followed_regions ?? REGIONS;
  const reminderName = (reminder: Reminder): string =>
    t(`events.reminders.names.${reminder}`);

  function describeRegions(): string {
    if (regions.length === REGIONS.length)
      return t('events.filters.allRegions');
    if (regions.length > MOST_REGIONS_NAMED)
      return t('notifications.regions.many', { count: regions.length });
    return regions.join(', ') || t('notifications.regions.none');
  }

  return (
    <>
      <ListGroup title={t('notifications.topics.events.name')}>
        <ListRow
          icon="map-outline"
          title={t('notifications.regions.title')}
          detail={describeRegions()}
          disabled={disabled}
          onPress={() => setSheet('regions')}
        />
        <ListRow
          icon="alarm-outline"
          title={t('notifications.reminders.title')}
          detail={
            capitalized(
              user.usual_reminders.map(reminderName).join(', ').toLowerCase(),
            ) || t('events.reminders.none')
          }
          disabled={disabled}
          onPress={() => setSheet('reminders')}
        />
      </ListGroup>
      {sheet === 'regions' && (
        <ChoicesSheet
          title={t('notifications.regions.title')}
          hint={t('notifications.regions.hint')}
          choices={REGIONS}
          nameOf={String}
          allLabel={t('events.filters.allRegions')}
          saved={regions}
          toPreferences={(chosen) => ({
            followed_regions: chosen.length === REGIONS.length ? null : chosen,
          })}
          onClose={close}
        />
      )}
      {sheet === 'reminders' && (
        <ChoicesSheet
          title={t('notifications.reminders.title')}
          hint={t('notifications.reminders.hint')}
          choices={reminderSchema.options}
          nameOf={reminderName}
          saved={user.usual_reminders}
          toPreferences={(usual_reminders) => ({ usual_reminders })}
          onClose={close}
        />
      )}
    </>
  );
}
