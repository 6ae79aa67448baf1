import type { Formatter } from '../time';
import type { TimeAndPlace } from './event';

export interface Change {
  was: string;
  now: string;
}

export function placeOf(event: Pick<TimeAndPlace, 'venue' | 'city'>): string {
  return `${event.venue}, ${event.city}`;
}

/** Such as `Sat 13 March, 10:00–18:00`. The end names its day if that is another. */
export function timeSpanOf(
  { starts_at, ends_at }: TimeAndPlace,
  format: Formatter,
  style: 'weekdayDateTime' | 'fullTime' = 'weekdayDateTime',
): string {
  const start = format.instant(starts_at, style);
  return format.instant(starts_at, 'full') === format.instant(ends_at, 'full')
    ? `${start}–${format.instant(ends_at, 'time')}`
    : `${start} – ${format.instant(ends_at, style)}`;
}

/** Old and new in words, for whichever of the two a reader would see as different. */
export function changesBetween(
  was: TimeAndPlace,
  now: TimeAndPlace,
  format: Formatter,
): { time?: Change; place?: Change } {
  const compare = (show: (plan: TimeAndPlace) => string): Change | undefined =>
    show(was).toLowerCase() === show(now).toLowerCase()
      ? undefined
      : { was: show(was), now: show(now) };
  const otherYear = was.starts_at.slice(0, 4) !== now.starts_at.slice(0, 4);
  return {
    time: compare((plan) =>
      timeSpanOf(plan, format, otherYear ? 'fullTime' : 'weekdayDateTime'),
    ),
    place: compare(placeOf),
  };
}
