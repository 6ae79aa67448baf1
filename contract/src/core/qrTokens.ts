/**
 * A QR token is a prefix and 128 random bits in upper-case hex. Upper case
 * lets the code use the compact alphanumeric mode, whose larger squares read
 * better from a cracked screen.
 */
export const QR_PREFIXES = { ticket: 'ART', card: 'ARC' } as const;
export type QrKind = keyof typeof QR_PREFIXES;

/** Null for a code that is not Arengo's. */
export function qrKindOf(code: string): QrKind | null {
  const prefix = /^([A-Z]{3})[0-9A-F]{32}$/.exec(code)?.[1];
  if (prefix === QR_PREFIXES.ticket) return 'ticket';
  return prefix === QR_PREFIXES.card ? 'card' : null;
}
