import type { Ticket } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormError, Panel, Sheet, Text } from '../../../components';
import { useUser } from '../../../hooks/useSession';
import { useSavePreferences } from './useSavePreferences';

interface Props {
  tickets: Ticket[];
  onClose: () => void;
}

/** Tells a holder what they would miss, and offers the quiet that they probably want. */
export function EventsOffSheet({ tickets, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const hearsOfNewEvents = useUser()?.followed_regions?.length !== 0;
  const [save, failure] = useSavePreferences(onClose);

  return (
    <Sheet
      visible
      title={t('notifications.eventsOff.title')}
      onClose={onClose}
      footer={
        <>
          <FormError message={failure} />
          {hearsOfNewEvents ? (
            <Button
              write
              label={t('notifications.eventsOff.onlyNew')}
              onPress={() => save({ followed_regions: [] })}
            />
          ) : (
            <Button
              label={t('notifications.eventsOff.keep')}
              onPress={onClose}
            />
          )}
          <Button
            write
            variant="dangerSoft"
            label={t('notifications.eventsOff.confirm')}
            onPress={() => save({ notif_prefs: { events: false } })}
          />
        </>
      }
    >
      <Panel
        tone="warn"
        icon="ticket-outline"
        title={t('notifications.eventsOff.held', {
          count: tickets.length,
          event: tickets[0]?.event.title,
        })}
        message={t('notifications.eventsOff.missed')}
      />
      <Text color="textSoft">
        {t(
          `notifications.eventsOff.${hearsOfNewEvents ? 'alternative' : 'alreadyQuiet'}`,
        )}
      </Text>
    </Sheet>
  );
}
