import { updateEvent } from '@arengo/contract/events';
import { offerFreeSeats } from '../eventNotices/kinds/seatAvailable';
import { recordMove } from '../eventNotices/recordMove';
import { route } from '../platform/http/route';
import { lockAndExpireHolds } from '../tickets/expireHolds';
import { applyEdit } from './applyEdit';
import { saveEvent } from './saveEvent';
import { hasMoved, showEvent, timeAndPlaceOf } from './showEvent';

export const updateEventRoute = route(updateEvent, (outer, { params, body }) =>
  outer.db.transaction(async (db) => {
    const context = { ...outer, db };
    const event = await lockAndExpireHolds(context, params.id);
    const edited = applyEdit(context, event, body);
    if (!edited) return showEvent(event);

    const saved = hasMoved(timeAndPlaceOf(event), timeAndPlaceOf(edited))
      ? { ...edited, ...(await recordMove(context, event, edited)) }
      : edited;
    await saveEvent(db, saved);
    // More seats, or a later start, may have opened it to those who wait.
    if (showEvent(saved).seats_left !== 0)
      await offerFreeSeats(context, [event.id]);
    return showEvent(saved);
  }),
);
