export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A Date, an ISO 8601 string or milliseconds since 1970. */
export type Instant = Date | string | number;

export function after(instant: Instant, milliseconds: number): Date {
  return new Date(new Date(instant).getTime() + milliseconds);
}
