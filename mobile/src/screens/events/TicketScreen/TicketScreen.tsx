import type { Ticket } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { QueryView, Screen, Skeleton } from '../../../components';
import { useBrightScreen } from '../../../hooks/useBrightScreen';
import type { ScreenProps } from '../../../navigations/params';
import { hasEnded } from '../../../utils/events';
import { holdsSeat, isIssued } from '../../../utils/tickets';
import { PermissionOffer } from '../../notifications/PermissionOffer';
import { CheckedInPanel } from '../CheckedInPanel';
import { EventChanges } from '../EventChanges';
import { useTicketClock } from '../useTicketClock';
import { styles } from './styles';
import { TicketActions } from './TicketActions';
import { TicketPaper } from './TicketPaper';
import { useCheckInSignal } from './useCheckInSignal';
import { useTicket } from './useTicket';

// Below this height, anything above the ticket would push its code out of view.
const TALL_SCREEN = 760;

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { t } = useTranslation();
  const query = useTicket(route.params.id);

  return (
    <Screen dark title={t('events.ticket.title')} onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={
          <View style={[styles.paper, styles.blank]}>
            <Skeleton shape="page" />
          </View>
        }
      >
        {(ticket) => <ShownTicket key={ticket.id} ticket={ticket} />}
      </QueryView>
    </Screen>
  );
}

function ShownTicket({ ticket }: { ticket: Ticket }): ReactElement {
  const now = useTicketClock(ticket);
  const isAhead = holdsSeat(ticket, now) && !hasEnded(ticket.event, now);
  useBrightScreen(isAhead && isIssued(ticket));
  useCheckInSignal(ticket.status);
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const offer = <PermissionOffer ticket={ticket} now={now} />;

  return (
    <View style={styles.column}>
      {isTall && offer}
      <TicketPaper ticket={ticket} now={now} />
      {!isTall && offer}
      {ticket.status === 'checked_in' && ticket.checked_in_at ? (
        <CheckedInPanel at={ticket.checked_in_at} />
      ) : null}
      {isAhead && <EventChanges event={ticket.event} ticket={ticket} />}
      <TicketActions ticket={ticket} now={now} />
    </View>
  );
}
