import {
  previewCancellation,
  previewEventUpdate,
  previewMessage,
  previewNewEvent,
  type TimeAndPlace,
} from '@arengo/contract/events';
import { and, count, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import { applyEdit } from '../../events/applyEdit';
import { applyCancellation } from '../../events/cancelEvent';
import { checkNotCancelled } from '../../events/checkEvent';
import { draftEvent } from '../../events/createEvent';
import { findEvent } from '../../events/findEvent';
import { hasMoved, timeAndPlaceOf } from '../../events/showEvent';
import { topicIsOn } from '../../notifications/audience';
import { countAudience } from '../../notifications/deliveries';
import { readerOf } from '../../notifications/kinds';
import type { Db } from '../../platform/database/connection';
import { route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { tickets } from '../../tickets/tables';
import { isLive } from '../../tickets/ticketStates';
import { holdersOf, lastTold } from '../holderNotice';
import { wordCancellation } from '../kinds/eventCancelled';
import { wordChange } from '../kinds/eventChanged';
import { wordMessage } from '../kinds/eventMessage';
import { announcementOf } from '../kinds/eventNew';
import { toldChanges } from '../tables';

interface Listeners {
  told: TimeAndPlace | null;
  people: number;
}

/** The people of these tickets who have the topic on, by what they were last told, most first. */
function listenersOf(db: Db, which: SQL | undefined): Promise<Listeners[]> {
  return db
    .select({ told: lastTold, people: count() })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.user_id))
    .leftJoin(toldChanges, eq(toldChanges.ticket_id, tickets.id))
    .where(and(which, topicIsOn('events')))
    .groupBy(lastTold)
    .orderBy(desc(count()));
}

const headcount = (groups: Listeners[]): number =>
  groups.reduce((sum, { people }) => sum + people, 0);

export const previewRoutes = [
  route(previewNewEvent, async (context, { body, language, newId }) => {
    const announcement = announcementOf(
      context,
      draftEvent(context, newId(), body),
    );
    if (!body.announce || !announcement) return { notice: null };
    return {
      notice: {
        ...announcement.word(readerOf(context, language)),
        people: await countAudience(
          context.db,
          'events',
          announcement.audience,
        ),
      },
    };
  }),

  route(previewEventUpdate, async (context, { params, body, language }) => {
    const event = await findEvent(context.db, params.id);
    const edited = applyEdit(context, event, body) ?? event;
    const from = timeAndPlaceOf(event);
    const to = timeAndPlaceOf(edited);
    const now = context.clock.now();
    if (!hasMoved(from, to) || (event.ends_at <= now && edited.ends_at <= now))
      return { notice: null };

    const unaware = (await listenersOf(context.db, holdersOf(event.id))).filter(
      ({ told }) => hasMoved(told ?? from, to),
    );
    const reader = readerOf(context, language);
    return {
      notice: {
        ...wordChange(edited.title, unaware[0]?.told ?? from, to, reader),
        people: headcount(unaware),
      },
    };
  }),

  route(previewCancellation, async (context, { params, body, language }) => {
    const { db } = context;
    const event = applyCancellation(
      context,
      await findEvent(db, params.id),
      body.reason,
    );
    const refunds = await db
      .select({
        refunds: count(),
        refund_cents: sql`coalesce(sum(${tickets.price_cents}), 0)`.mapWith(
          Number,
        ),
      })
      .from(tickets)
      .where(and(holdersOf(event.id), gt(tickets.price_cents, 0)));
    const everyone = and(eq(tickets.event_id, event.id), isLive);
    return {
      ...found(refunds),
      notice: {
        ...wordCancellation(event, readerOf(context, language)),
        people: headcount(await listenersOf(db, everyone)),
      },
    };
  }),

  route(previewMessage, async (context, { params, body, language }) => {
    const event = await findEvent(context.db, params.id);
    checkNotCancelled(event);
    return {
      notice: {
        ...wordMessage(event, body.body, readerOf(context, language)),
        people: headcount(await listenersOf(context.db, holdersOf(event.id))),
      },
    };
  }),
];
