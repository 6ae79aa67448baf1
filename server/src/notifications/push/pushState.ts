import type { DeliveryCounts } from '@arengo/contract/notifications';

/** Where one person's push stands. */
export type PushState = Exclude<
  keyof DeliveryCounts,
  'progress' | 'total' | 'mailed'
>;

export type Tally = Partial<Record<PushState, number>>;
