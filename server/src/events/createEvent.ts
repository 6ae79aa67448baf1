import { createEvent } from '@arengo/contract/events';
import { route } from '../platform/http/route';
import { checkPrice, checkTimes } from './checkEvent';
import { findEvent } from './findEvent';
import { showEvent } from './showEvent';
import { events } from './tables';

export const createEventRoute = route(
  createEvent,
  async ({ db, settings }, { body, newId }) => {
    const draft = {
      ...body,
      id: newId(),
      starts_at: new Date(body.starts_at),
      ends_at: new Date(body.ends_at),
    };
    checkTimes(draft);
    checkPrice(settings, draft.price_cents ?? 0);
    await db.insert(events).values(draft).onConflictDoNothing();
    return showEvent(await findEvent(db, draft.id));
  },
);
