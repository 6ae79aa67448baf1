import { fullName } from '@arengo/contract/accounts';
import { placeOf } from '@arengo/contract/events';
import { ticketReference, type Ticket } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Eyebrow, Icon, QrCode, Text, Touchable } from '../../../components';
import { colors, spacing } from '../../../constants';
import { useFormat } from '../../../hooks/useFormat';
import { useUser } from '../../../hooks/useSession';
import { capitalized } from '../../../utils/capitalized';
import { isIssued, ticketGroup } from '../../../utils/tickets';
import { ChangedBadge } from '../ChangedBadge';
import { TicketBadge } from '../TicketBadge';
import { MissingCode } from './MissingCode';
import { styles } from './styles';
import { useOpenEvent } from './useOpenEvent';

interface Props {
  ticket: Ticket;
  now: number;
}

const LARGEST_CODE = 320;
// So that a short phone shows the whole code without scrolling.
const MOST_OF_HEIGHT = 0.45;

export function TicketPaper({ ticket, now }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const holder = useUser();
  const openEvent = useOpenEvent(ticket);
  const { width, height } = useWindowDimensions();
  const { event } = ticket;

  return (
    <View style={styles.paper}>
      <Touchable
        accessibilityHint={t('events.ticket.openEvent')}
        onPress={openEvent}
        style={styles.stub}
      >
        <View style={styles.words}>
          <View style={styles.kind}>
            <Eyebrow>{t(`events.types.${event.type}`)}</Eyebrow>
            {ticketGroup(ticket, now) === 'upcoming' && (
              <ChangedBadge event={event} ticket={ticket} />
            )}
          </View>
          <Text variant="heading" color="primary" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="label">
            {capitalized(format.dayAndTime(event.starts_at))}
          </Text>
          <Text variant="small" color="textSoft" numberOfLines={2}>
            {placeOf(event)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
      <Perforation />
      {isIssued(ticket) ? (
        <QrCode
          value={ticket.qr_token}
          label={t('events.ticket.code')}
          size={Math.min(
            LARGEST_CODE,
            width - 2 * spacing.lg,
            height * MOST_OF_HEIGHT,
          )}
        />
      ) : (
        <MissingCode ticket={ticket} now={now} />
      )}
      <View style={styles.foot}>
        <View style={styles.holder}>
          <Text variant="small" color="textSoft">
            {t('events.ticket.holder')}
          </Text>
          <Text variant="bodyStrong">{holder && fullName(holder)}</Text>
        </View>
        <View style={styles.standing}>
          <Text variant="small" color="textSoft" selectable>
            {t('events.ticket.reference', {
              reference: ticketReference(ticket.id),
            })}
          </Text>
          <TicketBadge ticket={ticket} now={now} />
        </View>
      </View>
    </View>
  );
}

// Drawn, since iOS can't dash one side of a border.
function Perforation(): ReactElement {
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.tear}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.border}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}
