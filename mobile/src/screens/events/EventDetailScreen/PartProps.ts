import type { MovementEvent } from '@arengo/contract/events';
import type { BookingState } from './useBookingState';

export interface PartProps {
  event: MovementEvent;
  booking: BookingState;
}
