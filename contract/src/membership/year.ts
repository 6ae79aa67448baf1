import type { Membership } from './membership';

// `today` is always the day in the movement's zone, as `YYYY-MM-DD`.

export const yearOf = (day: string): number => Number(day.slice(0, 4));

export const firstDayOf = (year: number): string => `${year}-01-01`;
export const lastDayOf = (year: number): string => `${year}-12-31`;

/** The day from which that year's membership can be bought. */
export const renewalOpensOn = (year: number): string => `${year - 1}-11-01`;

export function yearsOnOffer(today: string): number[] {
  const year = yearOf(today);
  return today >= renewalOpensOn(year + 1) ? [year, year + 1] : [year];
}

export type Standing = Membership['status'] | 'coming';
type Held = Pick<Membership, 'year' | 'status'>;

/** Worked out from the day, so that a saved card expires on time with no connection. */
export function standingOn({ year, status }: Held, today: string): Standing {
  if (status !== 'active') return status;
  if (year === yearOf(today)) return 'active';
  return year > yearOf(today) ? 'coming' : 'expired';
}

/** The paid membership that covers today, else the latest, which may be a coming one. */
export function chooseCard<Card extends Held>(
  memberships: Card[],
  today: string,
): Card | undefined {
  const paid = memberships
    .filter(({ status }) => status !== 'pending_payment')
    .sort((one, other) => other.year - one.year);
  return paid.find(({ year }) => year === yearOf(today)) ?? paid[0];
}
