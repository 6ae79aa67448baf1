import { dayOf } from '@arengo/contract/time';
import { useFormat } from './useFormat';
import { useNow } from './useNow';

/** The day in the movement's zone, as `YYYY-MM-DD`. */
export function useToday(): string {
  return dayOf(useNow(), useFormat().timeZone);
}
