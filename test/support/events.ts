import { DAY, HOUR, after } from '@arengo/contract/time';
import { ok } from './client';
import type { TestStack } from './stack';

/** The `starts_at` and `ends_at` of two hours from that instant. */
export function twoHoursFrom(start) {
  return {
    starts_at: new Date(start).toISOString(),
    ends_at: after(start, 2 * HOUR).toISOString(),
  };
}

/** A free event ten days away, with no limit and no announcement, unless `fields` say otherwise. */
export function eventFields(stack: TestStack, fields = {}) {
  return {
    title: 'Town meeting',
    type: 'local_meeting',
    venue: 'Sala Verde',
    city: 'Torino',
    region: 'Piemonte',
    announce: false,
    ...twoHoursFrom(fields['starts_at'] ?? stack.fromNow(10 * DAY)),
    ...fields,
  };
}

/** The event, with the `editor` who published it. */
export async function publishEvent(stack: TestStack, fields = {}) {
  const editor = await stack.person({ roles: ['editor'] });
  const event = await ok(
    editor.post('/admin/events', eventFields(stack, fields)),
  );
  return { ...event, editor };
}

export const editEvent = (event, fields) =>
  ok(event.editor.patch(`/admin/events/${event.id}`, fields));

export const callOff = (event, reason?: string) =>
  ok(event.editor.post(`/admin/events/${event.id}/cancel`, { reason }));

export const book = (person, event) =>
  ok(person.post(`/events/${event.id}/tickets`));

/** A new person, with the `ticket` that they have just booked. */
export async function holderOf(stack: TestStack, event, fields = {}) {
  const person = await stack.person(fields);
  return { ...person, ticket: await book(person, event) };
}

export const seatsLeft = async (event) =>
  (await ok(event.editor.get(`/events/${event.id}`))).seats_left;
