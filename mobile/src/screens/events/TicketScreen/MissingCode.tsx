import type { Ticket } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Text } from '../../../components';
import { ticketStanding } from '../../../utils/tickets';
import { HoldCountdown } from '../HoldCountdown';
import { RefundNote } from '../RefundNote';
import { styles } from './styles';

interface Props {
  ticket: Ticket;
  now: number;
}

const LOOKS = {
  pending_payment: { icon: 'hourglass-outline', tone: 'warn' },
  hold_expired: { icon: 'time-outline', tone: 'neutral' },
  event_cancelled: { icon: 'close-circle-outline', tone: 'bad' },
  membership_revoked: { icon: 'card-outline', tone: 'bad' },
  holder_cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
} as const;

function causeOf(ticket: Ticket, now: number): keyof typeof LOOKS {
  const standing = ticketStanding(ticket, now);
  if (standing === 'pending_payment' || standing === 'hold_expired')
    return standing;
  const cause = ticket.release_cause;
  return !cause || cause === 'account_deleted' ? 'holder_cancelled' : cause;
}

/** Takes the code's place on a ticket that would not admit anyone, and says why. */
export function MissingCode({ ticket, now }: Props): ReactElement {
  const { t } = useTranslation();
  const cause = causeOf(ticket, now);
  const reason = cause === 'event_cancelled' && ticket.event.cancel_reason;

  return (
    <View style={styles.missing}>
      <Avatar {...LOOKS[cause]} size={72} />
      <Text role="heading" variant="heading" centered>
        {t(`events.ticket.noCode.${cause}.title`)}
      </Text>
      <Text color="textSoft" centered>
        {reason || t(`events.ticket.noCode.${cause}.message`)}
      </Text>
      {cause === 'pending_payment' && ticket.hold_expires_at ? (
        <HoldCountdown until={ticket.hold_expires_at} />
      ) : null}
      <RefundNote ticket={ticket} variant="bodyStrong" color="good" centered />
    </View>
  );
}
