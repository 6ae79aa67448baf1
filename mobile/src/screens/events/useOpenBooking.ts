import type { Ticket } from '@arengo/contract/tickets';
import { useNavigation } from '@react-navigation/native';

/** Goes to a booking's next step: Payment while it is unpaid, and then the Ticket. */
export function useOpenBooking(): (ticket: Ticket) => void {
  const navigation = useNavigation();
  return ({ id, status }) =>
    status === 'pending_payment'
      ? navigation.navigate('Payment', { purpose: 'ticket', id })
      : navigation.navigate('Ticket', { id }, { pop: true });
}
