import { cancelEvent, eventProblems } from '@arengo/contract/events';
import { eq } from 'drizzle-orm';
import { route } from '../platform/http/route';
import { Refusal, found } from '../platform/refusal';
import { releaseTickets } from '../tickets/releaseTickets';
import { lockEvent } from './findEvent';
import { showEvent } from './showEvent';
import { events } from './tables';

export const cancelEventRoute = route(
  cancelEvent,
  (context, { params, body }) =>
    context.db.transaction(async (db) => {
      const event = await lockEvent(db, params.id);
      if (event.status === 'cancelled') return showEvent(event);
      if (event.ends_at <= context.clock.now())
        throw new Refusal(eventProblems.event_ended);
      await releaseTickets({ ...context, db }, event.id, 'event_cancelled');
      return showEvent(
        found(
          await db
            .update(events)
            .set({
              status: 'cancelled',
              cancel_reason: body.reason || null,
              version: event.version + 1,
            })
            .where(eq(events.id, event.id))
            .returning(),
        ),
      );
    }),
);
