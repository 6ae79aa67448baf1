import type { ScanAnswer, Shown, Verdict } from '@arengo/contract/door';

/** What a person presented: a code, or the ticket found under their name. */
export type Presented = { qr_token: string } | { ticket_id: string };

/** A scan's result, from the server or from the saved list. It holds no token. */
export interface Outcome extends Omit<ScanAnswer, 'result'> {
  result: Verdict | 'unverified';
  scanned_at: string;
  /** Set when the phone decided alone. `result` then becomes the server's at sync. */
  shown?: Shown;
  undone?: boolean;
}

export function shownFor(result: Outcome['result']): Shown {
  return result === 'admitted' || result === 'unverified' ? result : 'refused';
}

export function wasLetIn({
  result,
  shown = shownFor(result),
  undone,
}: Outcome): boolean {
  return shown !== 'refused' && !undone;
}
