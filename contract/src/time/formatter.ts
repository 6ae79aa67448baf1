import italian from 'dayjs/locale/it.js';
import { MEGABYTE, type Language, type Localized } from '../core';
import type { Instant } from './durations';
import { wallClock } from './zone';

const DATE_STYLES = {
  time: 'HH:mm',
  weekday: 'ddd',
  weekdayLong: 'dddd',
  weekdayTime: 'ddd HH:mm',
  dayNumber: 'D',
  month: 'MMMM',
  monthShort: 'MMM',
  monthYear: 'MMMM YYYY',
  dayMonth: 'D MMMM',
  dayMonthShort: 'D MMM',
  dayMonthTime: 'D MMMM, HH:mm',
  weekdayDate: 'ddd D MMMM',
  weekdayDateLong: 'dddd D MMMM',
  weekdayDateTime: 'ddd D MMMM, HH:mm',
  full: 'D MMMM YYYY',
  fullShort: 'D MMM YYYY',
  fullTime: 'D MMM YYYY, HH:mm',
} as const;
export type DateStyle = keyof typeof DATE_STYLES;

const NUMBER_LOCALES: Localized = { en: 'en-GB', it: 'it-IT' };
const NUMBER_STYLES = {
  money: { style: 'currency', currency: 'EUR' },
  count: {},
  size: { maximumFractionDigits: 1 },
} as const;

// Hermes would build a new one at each `toLocaleString`, slowly on Android.
const numberFormats: Record<string, Intl.NumberFormat> = {};

function numberFormat(
  language: Language,
  style: keyof typeof NUMBER_STYLES,
): Intl.NumberFormat {
  return (numberFormats[language + style] ??= new Intl.NumberFormat(
    NUMBER_LOCALES[language],
    NUMBER_STYLES[style],
  ));
}

export interface Formatter {
  instant(instant: Instant, style: DateStyle): string;
  /** A `YYYY-MM-DD` day, the same in every zone. */
  day(day: string, style?: DateStyle): string;
  money(cents: number): string;
  count(count: number): string;
  fileSize(bytes: number): string;
}

/** Dates and amounts as the app, the office, mail and pushes all show them. */
export function createFormatter(
  language: Language,
  timeZone: string,
): Formatter {
  const show = (instant: Instant, zone: string, style: DateStyle): string =>
    wallClock(instant, zone)
      .locale(language === 'it' ? italian : 'en')
      .format(DATE_STYLES[style]);
  return {
    instant: (instant, style) => show(instant, timeZone, style),
    day: (day, style = 'full') => show(day, 'UTC', style),
    money: (cents) => numberFormat(language, 'money').format(cents / 100),
    count: (count) => numberFormat(language, 'count').format(count),
    fileSize: (bytes) =>
      bytes < MEGABYTE
        ? `${Math.ceil(bytes / 1024)} KB`
        : `${numberFormat(language, 'size').format(bytes / MEGABYTE)} MB`,
  };
}
