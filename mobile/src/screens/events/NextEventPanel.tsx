import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Hemicycle, Icon, Text, Touchable } from '../../components';
import { colors, radius, spacing } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import { useMyTickets } from '../../hooks/useMyTickets';
import { useNow } from '../../hooks/useNow';
import { hasEnded, hasStarted } from '../../utils/events';
import { arrangeTickets, isIssued } from '../../utils/tickets';
import { ChangedBadge } from './ChangedBadge';

/** One tap from launch to the code that the door will ask for. */
export function NextEventPanel(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const next = arrangeTickets(useMyTickets().tickets, now).find(
    (ticket) => isIssued(ticket) && !hasEnded(ticket.event, now),
  );
  if (!next) return null;

  const { event } = next;
  return (
    <Touchable
      accessibilityHint={t('events.showTicket')}
      onPress={() => navigation.navigate('Ticket', { id: next.id })}
      style={styles.panel}
    >
      <Hemicycle width={190} right={-28} bottom={-28} />
      <View style={styles.words}>
        <Eyebrow onDark>
          {hasStarted(event, now)
            ? t('events.next.underWay')
            : t('events.next.at', { when: format.dayAndTime(event.starts_at) })}
        </Eyebrow>
        <Text variant="bodyStrong" color="white" numberOfLines={2}>
          {event.title}
        </Text>
        <ChangedBadge event={event} ticket={next} />
      </View>
      <Icon name="qr-code-outline" size={30} color="white" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.notice,
  },
  words: { flex: 1, gap: spacing.xs },
});
