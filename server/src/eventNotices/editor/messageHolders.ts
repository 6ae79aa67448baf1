import { messageHolders } from '@arengo/contract/events';
import { eq } from 'drizzle-orm';
import { checkNotCancelled } from '../../events/checkEvent';
import { lockEvent } from '../../events/findEvent';
import { route } from '../../platform/http/route';
import { holdersOf, notifyAboutTickets } from '../holderNotice';
import { eventMessage, wordMessage } from '../kinds/eventMessage';
import { recordSending } from '../sendings';
import { eventSendings } from '../tables';

export const messageHoldersRoute = route(
  messageHolders,
  (outer, { params, body, newId }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const id = newId();
      const event = await lockEvent(db, params.id);
      if ((await db.$count(eventSendings, eq(eventSendings.id, id))) > 0)
        return;
      checkNotCancelled(event);
      await recordSending(
        context,
        { id, event_id: event.id, kind: 'event_message' },
        (reader) => wordMessage(event, body.body, reader),
      );
      await notifyAboutTickets(context, eventMessage, holdersOf(event.id), {
        key: id,
        sendingId: id,
        details: { text: body.body },
      });
    }),
);
