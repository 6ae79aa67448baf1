/** Whatever falls due is compared with this, never with SQL's `now()`. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
