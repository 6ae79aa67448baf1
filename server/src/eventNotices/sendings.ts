import { and, eq, gt, type SQL, type SQLWrapper } from 'drizzle-orm';
import { readerOf, type Reader, type Wording } from '../notifications/kinds';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { eventSendings } from './tables';

type NewSending = Pick<
  typeof eventSendings.$inferInsert,
  'id' | 'event_id' | 'kind' | 'before_edits'
> & { send_at?: Date };

/** Enters a sending in the editor's report, or rewords the one with this id. Returns the id. */
export async function recordSending(
  context: Context,
  sending: NewSending,
  word: (reader: Reader) => Wording,
): Promise<string> {
  const now = context.clock.now();
  const content = {
    send_at: sending.send_at ?? now,
    wording: {
      en: word(readerOf(context, 'en')),
      it: word(readerOf(context, 'it')),
    },
  };
  return found(
    await context.db
      .insert(eventSendings)
      .values({ ...sending, ...content, created_at: now })
      .onConflictDoUpdate({ target: eventSendings.id, set: content })
      .returning({ id: eventSendings.id }),
  ).id;
}

/** A condition on `eventSendings`: the event's change notice, while it waits for further edits. */
export function gathersEdits(
  eventId: string | SQLWrapper,
  now: Date | SQLWrapper,
): SQL | undefined {
  return and(
    eq(eventSendings.event_id, eventId),
    eq(eventSendings.kind, 'event_changed'),
    gt(eventSendings.send_at, now),
  );
}
