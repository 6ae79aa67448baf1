import type { Ticket } from '@arengo/contract/tickets';
import { MINUTE } from '@arengo/contract/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Panel } from '../../components';
import { spacing } from '../../constants';
import { useUser } from '../../hooks/useSession';
import { mayRemind } from '../../utils/tickets';
import { usePushPermission } from './usePushPermission';

interface Props {
  ticket: Ticket;
  now: number;
}

const JUST_BOOKED = 5 * MINUTE;

/** Says why notifications help, on a ticket that was just booked. It never covers the code. */
export function PermissionOffer({ ticket, now }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { state, ask } = usePushPermission();
  const [isAnswered, setAnswered] = useState(false);
  const isOfUse = useUser()?.notif_prefs.events && mayRemind(ticket, now);
  const isNew = now - Date.parse(ticket.booked_at ?? '') < JUST_BOOKED;
  if (state !== 'askable' || isAnswered || !isOfUse || !isNew) return null;

  return (
    <Panel
      tone="info"
      title={t('notifications.permission.offer')}
      message={t('notifications.permission.why')}
    >
      <View style={styles.answers}>
        <Button
          compact
          label={t('notifications.permission.turnOn')}
          onPress={() => ask().then(() => setAnswered(true))}
          style={styles.answer}
        />
        <Button
          compact
          variant="soft"
          label={t('notifications.permission.notNow')}
          onPress={() => setAnswered(true)}
          style={styles.answer}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.sm },
  answer: { flexGrow: 1 },
});
