import { randomUUID } from 'node:crypto';

/** A Thursday, at 09:00 in the movement's zone. */
export const NOW = '2027-03-04T08:00:00Z';

export const twoHoursFrom = (start: string) => ({
  starts_at: new Date(start).toISOString(),
  ends_at: new Date(Date.parse(start) + 7_200_000).toISOString(),
});

export const anEvent = (fields = {}) => ({
  id: randomUUID(),
  title: 'Town meeting',
  type: 'local_meeting',
  description: 'We hear three proposals.',
  venue: 'Sala Verde',
  city: 'Torino',
  region: 'Piemonte',
  lat: null,
  lng: null,
  capacity: 1200,
  seats_left: 800,
  price_cents: 0,
  members_only: false,
  status: 'published',
  cancel_reason: null,
  moved_from: null,
  ...twoHoursFrom(fields.starts_at ?? '2027-03-05T17:30:00Z'),
  ...fields,
});

export const aTicket = (
  { description: _, ...event } = anEvent(),
  fields = {},
) => ({
  id: randomUUID(),
  event_id: event.id,
  user_id: randomUUID(),
  status: 'valid',
  qr_token: `ART${randomUUID().replaceAll('-', '').toUpperCase()}`,
  price_cents: event.price_cents,
  hold_expires_at: null,
  checked_in_at: null,
  checked_in_by: null,
  reminders: null,
  booked_at: '2027-03-01T10:00:00.000Z',
  release_cause: null,
  event,
  ...fields,
});

export const UNPAID = {
  status: 'pending_payment',
  booked_at: null,
  hold_expires_at: '2027-03-04T08:15:00.000Z',
};

export const GIVEN_BACK = {
  status: 'cancelled',
  release_cause: 'holder_cancelled',
};
