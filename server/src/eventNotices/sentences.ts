import type { Reader } from '../notifications/kinds';
import type { TicketRow } from '../tickets/tables';

/** Those that there are. */
export function sentences(...candidates: (string | null)[]): string[] {
  return candidates.filter((sentence) => sentence !== null);
}

export function paidFor(ticket: TicketRow): number {
  return ticket.booked_at ? ticket.price_cents : 0;
}

/** The refund is only ordered by now. Its receipt says when it is done. */
export function refundSentence(
  cents: number,
  { language, format }: Reader,
): string | null {
  if (cents === 0) return null;
  const amount = format.money(cents);
  return {
    en: `Your ${amount} is being refunded.`,
    it: `Ti stiamo rimborsando ${amount}.`,
  }[language];
}
