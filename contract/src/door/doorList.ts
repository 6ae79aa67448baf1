import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { idSchema, instantSchema } from '../core';
import { ticketStatusSchema } from '../tickets';
import { HOUR, after, type Instant } from '../time';

/** Past this many booked tickets, a phone keeps no list. */
export const DOOR_LIST_LIMIT = 20_000;

/** The same for all entries, cancelled and unpaid too: what fits beside the queue on Android. */
export const DOOR_LIST_ROOM = 24_000;

/** Events overrun, so the list outlives the planned end by some hours. */
export function doorClosesAt(event: { ends_at: Instant }): Date {
  return after(event.ends_at, 6 * HOUR);
}

/**
 * Recognises a token without being able to make one. With the event mixed in,
 * two lists don't show the same card under the same hash.
 */
export function doorHash(eventId: string, token: string): string {
  return bytesToHex(sha256(utf8ToBytes(eventId + token)).subarray(0, 11));
}

export const doorEntrySchema = z.object({
  ticket_id: idSchema,
  name: z.string(),
  status: ticketStatusSchema,
  /** Of the ticket's token, then of its holder's cards. */
  hashes: z.array(z.string()),
  checked_in_at: instantSchema.nullable(),
  checked_in_by_name: z.string().nullable(),
});
export type DoorEntry = z.infer<typeof doorEntrySchema>;

export const doorCountsSchema = z.object({
  checked_in: z.int(),
  /** Valid and checked-in tickets. */
  booked: z.int(),
  capacity: z.int().nullable(),
  conflicts: z.int(),
});
export type DoorCounts = z.infer<typeof doorCountsSchema>;
