import type { Ticket } from '@arengo/contract/tickets';
import { useNavigation } from '@react-navigation/native';

/** Goes back to the event if the ticket was opened from it, so that the two never pile up. */
export function useOpenEvent({ event_id }: Ticket): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('EventDetail', { id: event_id }, { pop: true });
}
