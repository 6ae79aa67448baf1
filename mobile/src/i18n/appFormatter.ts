import type { Language } from '@arengo/contract/core';
import {
  createFormatter,
  DAY,
  dayOf,
  HOUR,
  MINUTE,
  type Formatter,
  type Instant,
} from '@arengo/contract/time';
import { i18n } from '.';

export interface AppFormatter extends Formatter {
  timeZone: string;
  /** Calendar days from today in the movement's zone: 1 is tomorrow. */
  daysFromToday(instant: Instant): number;
  /** "just now", "5 min ago", "2 h ago", "yesterday", "2 March". */
  ago(instant: Instant): string;
  /** "today 18:30", "tomorrow 18:30", "Fri 5 March, 18:30". */
  dayAndTime(instant: Instant): string;
  /** "today at 08:12", "on 2 March at 08:12": for the middle of a sentence. */
  moment(instant: Instant): string;
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function createAppFormatter(
  language: Language,
  timeZone: string,
  now: number,
): AppFormatter {
  const t = i18n.getFixedT(language);
  const format = createFormatter(language, timeZone);
  const today = dayOf(now, timeZone);

  const daysFromToday = (instant: Instant): number =>
    (Date.parse(dayOf(instant, timeZone)) - Date.parse(today)) / DAY;
  const isThisYear = (instant: Instant): boolean =>
    dayOf(instant, timeZone).startsWith(today.slice(0, 4));
  const date = (instant: Instant): string =>
    format.instant(instant, isThisYear(instant) ? 'dayMonth' : 'full');
  const nearDay = (instant: Instant): string | undefined => {
    const name = NEAR_DAYS[daysFromToday(instant) + 1];
    return name && t(`common.time.${name}`);
  };

  return {
    ...format,
    timeZone,
    daysFromToday,
    ago(instant) {
      const age = now - new Date(instant).getTime();
      if (age < MINUTE) return t('common.time.justNow');
      if (age < HOUR)
        return t('common.time.minutesAgo', {
          minutes: Math.floor(age / MINUTE),
        });
      if (daysFromToday(instant) === 0)
        return t('common.time.hoursAgo', { count: Math.floor(age / HOUR) });
      return nearDay(instant) ?? date(instant);
    },
    dayAndTime(instant) {
      const day = nearDay(instant);
      if (day) return `${day} ${format.instant(instant, 'time')}`;
      return format.instant(
        instant,
        isThisYear(instant) ? 'weekdayDateTime' : 'fullTime',
      );
    },
    moment: (instant) =>
      t('common.time.dayAtTime', {
        day:
          nearDay(instant) ?? t('common.time.onDate', { date: date(instant) }),
        time: format.instant(instant, 'time'),
      }),
  };
}
