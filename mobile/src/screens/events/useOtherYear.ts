import { wallClock } from '@arengo/contract/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';

/** An instant's year, unless it is this one and goes without saying. */
export function useOtherYear(instant: string): number | undefined {
  const { timeZone } = useFormat();
  const thisYear = wallClock(useNow(), timeZone).year();
  const year = wallClock(instant, timeZone).year();
  return year === thisYear ? undefined : year;
}
