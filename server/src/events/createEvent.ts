import type { ParsedInputOf } from '@arengo/contract/core';
import { createEvent } from '@arengo/contract/events';
import { announceEvent } from '../eventNotices/kinds/eventNew';
import type { Context } from '../platform/context';
import { route } from '../platform/http/route';
import { checkPrice, checkTimes } from './checkEvent';
import { findEvent } from './findEvent';
import { showEvent, withDates } from './showEvent';
import { events, type NewEvent } from './tables';

/** The row that publishing would write, or a refusal. */
export function draftEvent(
  { settings }: Context,
  id: string,
  fields: ParsedInputOf<typeof createEvent>['body'],
): NewEvent {
  const draft = withDates({ ...fields, id });
  checkTimes(draft);
  checkPrice(settings, draft.price_cents ?? 0);
  return draft;
}

export const createEventRoute = route(
  createEvent,
  (context, { body, newId }) => {
    const draft = draftEvent(context, newId(), body);
    return context.db.transaction(async (db) => {
      const [created] = await db
        .insert(events)
        .values(draft)
        .onConflictDoNothing()
        .returning();
      if (created && body.announce)
        await announceEvent({ ...context, db }, created);
      return showEvent(created ?? (await findEvent(db, draft.id)));
    });
  },
);
