import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useRequestSeatMutation,
  useWithdrawSeatRequestMutation,
} from '../../../api/events.api';
import { useBookTicketMutation } from '../../../api/tickets.api';
import type { Button } from '../../../components';
import { useRequireAccount } from '../../../hooks/useRequireAccount';
import { useOpenBooking } from '../useOpenBooking';
import type { BookingState } from './useBookingState';

/** The one thing that the person can do next about an event, as a button's props. */
export function useMainAction(
  id: string,
  { ticket, obstacle, membership, isWaitingForSeat }: BookingState,
): ComponentProps<typeof Button> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  const openBooking = useOpenBooking();
  const [bookTicket] = useBookTicketMutation();
  const [requestSeat] = useRequestSeatMutation();
  const [withdrawSeatRequest] = useWithdrawSeatRequestMutation();
  const request = { params: { id } };

  async function book(): Promise<void> {
    const booked = await bookTicket(request).unwrap();
    // On a slow link the person may have gone elsewhere meanwhile.
    if (navigation.isFocused()) openBooking(booked);
  }

  if (ticket) {
    const onPress = (): void => openBooking(ticket);
    return ticket.status === 'pending_payment'
      ? { label: t('events.hold.pay'), write: true, onPress }
      : { label: t('events.showTicket'), icon: 'qr-code-outline', onPress };
  }

  switch (obstacle) {
    case undefined:
      return {
        label: t('events.book'),
        write: true,
        onPress: () => requireAccount(book),
      };
    case 'event_full':
      return isWaitingForSeat
        ? {
            label: t('events.full.withdraw'),
            variant: 'soft',
            write: true,
            onPress: () => withdrawSeatRequest(request).unwrap(),
          }
        : {
            label: t('events.full.ask'),
            write: true,
            onPress: () => requireAccount(() => requestSeat(request).unwrap()),
          };
    case 'members_only':
      return membership.card?.standing === 'revoked'
        ? { label: t('events.book'), disabled: true, onPress: book }
        : {
            label: t('events.members.join'),
            write: true,
            onPress: () => navigation.navigate('Membership'),
          };
    case 'event_cancelled':
    case 'event_started':
      return {
        label: t('events.otherEvents'),
        variant: 'soft',
        onPress: () =>
          navigation.navigate(
            'Tabs',
            { screen: 'Events', params: { view: 'upcoming' } },
            { pop: true },
          ),
      };
  }
}
