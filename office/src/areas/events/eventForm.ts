import type { Language } from '@arengo/contract/core';
import { eventFieldsSchema, type EditedEvent } from '@arengo/contract/events';
import { z } from 'zod';
import {
  eurosAsTyped,
  orNone,
  timeAsTyped,
  typedCount,
  typedDegrees,
  typedEuros,
  typedTime,
} from '../../forms/typedValues';

export type EventValues = z.output<typeof eventFieldsSchema> & {
  announce: boolean;
};

export type TypedEvent = {
  [Name in keyof EventValues]: EventValues[Name] extends number | null
    ? string
    : EventValues[Name];
};

export const BLANK_EVENT: Omit<TypedEvent, 'type' | 'region'> = {
  title: '',
  description: '',
  starts_at: '',
  ends_at: '',
  venue: '',
  city: '',
  lat: '',
  lng: '',
  capacity: '',
  price_cents: '',
  members_only: false,
  announce: true,
};

export function eventFormSchema(
  timeZone: string,
): z.ZodType<EventValues, TypedEvent> {
  const { lat, lng, capacity } = eventFieldsSchema.shape;
  return eventFieldsSchema.extend({
    starts_at: typedTime(timeZone),
    ends_at: typedTime(timeZone),
    lat: orNone(typedDegrees(lat.unwrap())),
    lng: orNone(typedDegrees(lng.unwrap())),
    capacity: orNone(typedCount(capacity.unwrap())),
    price_cents: orNone(typedEuros).transform((cents) => cents ?? 0),
    announce: z.boolean(),
  });
}

export function eventAsTyped(
  event: EditedEvent,
  timeZone: string,
  language: Language,
): TypedEvent {
  const { title, type, description, venue, city, region, members_only } = event;
  return {
    title,
    type,
    description,
    venue,
    city,
    region,
    members_only,
    starts_at: timeAsTyped(event.starts_at, timeZone),
    ends_at: timeAsTyped(event.ends_at, timeZone),
    lat: String(event.lat ?? ''),
    lng: String(event.lng ?? ''),
    capacity: String(event.capacity ?? ''),
    price_cents:
      event.price_cents > 0 ? eurosAsTyped(event.price_cents, language) : '',
    announce: false,
  };
}
