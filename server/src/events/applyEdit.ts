import { problems, type ParsedInputOf } from '@arengo/contract/core';
import type { updateEvent } from '@arengo/contract/events';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../platform/context';
import { Refusal, invalidField } from '../platform/refusal';
import { checkNotCancelled, checkPrice, checkTimes } from './checkEvent';
import { withDates } from './showEvent';
import type { EventRow } from './tables';

/** The event as the edit would leave it, or a refusal. Undefined if it is so already, as after a lost reply. */
export function applyEdit(
  { settings, clock }: Context,
  event: EventRow,
  { version, ...edit }: ParsedInputOf<typeof updateEvent>['body'],
): EventRow | undefined {
  const edited = withDates({ ...event, ...edit });
  if (isDeepStrictEqual(edited, event)) return undefined;

  checkNotCancelled(event);
  if (version !== undefined && version !== event.version)
    throw new Refusal(problems.edited_meanwhile);
  checkTimes(edited);
  // A slip in the year would take the event off the list with nobody told.
  if (event.starts_at > clock.now() && edited.ends_at <= clock.now()) {
    throw invalidField('starts_at', {
      en: 'This date has passed.',
      it: 'Questa data è già passata.',
    });
  }
  if (edited.price_cents !== event.price_cents)
    checkPrice(settings, edited.price_cents);
  if (edited.capacity !== null && edited.capacity < event.seats_taken) {
    throw invalidField('capacity', {
      en: `${event.seats_taken} seats are already taken.`,
      it: `Ci sono già ${event.seats_taken} posti occupati.`,
    });
  }
  return { ...edited, version: event.version + 1 };
}
