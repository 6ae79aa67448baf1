import { updateEvent } from '@arengo/contract/events';
import { eq } from 'drizzle-orm';
import { route } from '../platform/http/route';
import { lockAndExpireHolds } from '../tickets/expireHolds';
import { applyEdit } from './applyEdit';
import { hasMoved, showEvent, timeAndPlaceOf } from './showEvent';
import { events } from './tables';

export const updateEventRoute = route(
  updateEvent,
  (context, { params, body }) =>
    context.db.transaction(async (db) => {
      const event = await lockAndExpireHolds({ ...context, db }, params.id);
      const edited = applyEdit(context, event, body);
      if (!edited) return showEvent(event);
      if (hasMoved(timeAndPlaceOf(event), timeAndPlaceOf(edited)))
        edited.moved_from = timeAndPlaceOf(event);
      await db.update(events).set(edited).where(eq(events.id, event.id));
      return showEvent(edited);
    }),
);
