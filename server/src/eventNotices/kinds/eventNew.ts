import { regionSchema, type Localized } from '@arengo/contract/core';
import { findEvent } from '../../events/findEvent';
import type { EventRow, NewEvent } from '../../events/tables';
import { currentYear } from '../../membership/isMember';
import { defineBroadcast, type Announcement } from '../../notifications/kinds';
import { broadcast } from '../../notifications/notify';
import type { Context } from '../../platform/context';
import { recordSending } from '../sendings';

function headline({ type, region }: NewEvent): Localized {
  if (type === 'congress') return { en: 'New congress', it: 'Nuovo congresso' };
  if (region === 'Estero')
    return { en: 'New abroad', it: 'Nuovo evento all’estero' };
  return { en: `New in ${region}`, it: `${region}: nuovo evento` };
}

/** Undefined if it is too late to announce the event. */
export function announcementOf(
  context: Context,
  event: NewEvent,
): Announcement | undefined {
  if (event.status === 'cancelled' || event.starts_at <= context.clock.now())
    return undefined;
  return {
    audience: {
      regions:
        event.type === 'congress' ? regionSchema.options : [event.region],
      membersOf: event.members_only ? currentYear(context) : undefined,
    },
    data: { event_id: event.id },
    staleAt: event.starts_at,
    word: ({ language, format }) => ({
      title: headline(event)[language],
      body: `${event.title}. ${event.city}, ${format.instant(event.starts_at, 'weekdayDateTime')}.`,
    }),
  };
}

const eventNew = defineBroadcast({
  name: 'event_new',
  topic: 'events',
  compose: async (context, eventId) =>
    announcementOf(context, await findEvent(context.db, eventId)),
});

export async function announceEvent(
  context: Context,
  event: EventRow,
): Promise<void> {
  const announcement = announcementOf(context, event);
  if (!announcement) return;
  const sendingId = await recordSending(
    context,
    { event_id: event.id, kind: 'event_new' },
    announcement.word,
  );
  await broadcast(context, eventNew, { subjectId: event.id, sendingId });
}
