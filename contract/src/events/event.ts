import { z } from 'zod';
import {
  centsSchema,
  idSchema,
  instantSchema,
  lineSchema,
  proseSchema,
  typedRegionSchema,
} from '../core';

export const eventTypeSchema = z.enum([
  'congress',
  'rally',
  'local_meeting',
  'demonstration',
  'initiative',
]);
export type EventType = z.infer<typeof eventTypeSchema>;

/** What an editor writes. */
export const eventFieldsSchema = z.object({
  title: lineSchema(1, 140),
  type: eventTypeSchema,
  description: proseSchema(0, 10_000),
  venue: lineSchema(1, 140),
  city: lineSchema(1, 80),
  region: typedRegionSchema,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  starts_at: instantSchema,
  ends_at: instantSchema,
  /** Null means no limit. */
  capacity: z.int().min(1).max(1_000_000).nullable(),
  price_cents: centsSchema,
  members_only: z.boolean(),
});

/** The facts whose change matters to someone who holds a ticket. */
export const timeAndPlaceSchema = eventFieldsSchema.pick({
  starts_at: true,
  ends_at: true,
  venue: true,
  city: true,
});
export type TimeAndPlace = z.infer<typeof timeAndPlaceSchema>;

export const eventSchema = eventFieldsSchema.extend({
  id: idSchema,
  status: z.enum(['published', 'cancelled']),
  cancel_reason: z.string().nullable(),
  /** Where and when it was before it last moved; null if it never did. */
  moved_from: timeAndPlaceSchema.nullable(),
  seats_left: z.int().nullable(),
});
export type MovementEvent = z.infer<typeof eventSchema>;
