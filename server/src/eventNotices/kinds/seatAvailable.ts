import { bookingObstacle } from '@arengo/contract/events';
import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import {
  eventOutline,
  showEvent,
  type EventOutline,
} from '../../events/showEvent';
import { events } from '../../events/tables';
import { currentYear, isMember } from '../../membership/isMember';
import { defineNotice, type Addressed } from '../../notifications/kinds';
import { notify } from '../../notifications/notify';
import type { Context } from '../../platform/context';
import { seatRequests } from '../../tickets/tables';
import { hasLiveTicket } from '../../tickets/ticketStates';

const TEXTS = {
  en: { title: 'A seat is free', hurry: 'It goes to whoever books first.' },
  it: { title: 'Si è liberato un posto', hurry: 'Va a chi prenota per primo.' },
};

type Asker = Pick<Addressed<null>, 'userId' | 'subjectId'>;
const keyOf = ({ userId, subjectId }: Asker): string => userId + subjectId;

function isOneOf(
  askers: Asker[],
  userId: SQLWrapper,
  eventId: SQLWrapper,
): SQL {
  const all = (part: keyof Asker): SQL =>
    sql`${sql.param(askers.map((asker) => asker[part]))}::uuid[]`;
  return sql`(${userId}, ${eventId}) in (select * from unnest(${all('userId')}, ${all('subjectId')}))`;
}

/** For each asker, the event if they could book it now. */
async function bookable(
  context: Context,
  askers: Asker[],
): Promise<(EventOutline | undefined)[]> {
  const rows = await context.db
    .select({
      userId: users.id,
      subjectId: events.id,
      event: eventOutline,
      member: isMember(users.id, currentYear(context)),
      booked: hasLiveTicket(users.id, events.id),
    })
    .from(users)
    .crossJoin(events)
    .where(isOneOf(askers, users.id, events.id));
  const now = context.clock.now();
  const open = new Map(
    rows
      .filter(
        ({ event, member, booked }) =>
          !booked && !bookingObstacle(showEvent(event), member, now),
      )
      .map((row) => [keyOf(row), row.event]),
  );
  return askers.map((asker) => open.get(keyOf(asker)));
}

/** Being told uses up the request. If the seat has gone again by then, the request stands. */
const seatAvailable = defineNotice({
  name: 'seat_available',
  topic: 'events',
  repeats: 'once_sent',
  async compose(context, batch) {
    const open = await bookable(context, batch);
    const { user_id, event_id } = seatRequests;
    const used = await context.db
      .delete(seatRequests)
      .where(
        isOneOf(
          batch.filter((_asker, index) => open[index]),
          user_id,
          event_id,
        ),
      )
      .returning({ userId: user_id, subjectId: event_id });
    const stillAsking = new Set(used.map(keyOf));

    return batch.map((asker, index) => {
      const event = open[index];
      if (!event || !stillAsking.has(keyOf(asker))) return undefined;
      const { title, hurry } = TEXTS[asker.language];
      return {
        title,
        body: `${event.title}, ${asker.format.instant(event.starts_at, 'weekdayDateTime')}. ${hurry}`,
        data: { event_id: event.id },
        quietHours: 'ignore',
        staleAt: event.starts_at,
      };
    });
  },
  stillTrue: async (context, batch) =>
    (await bookable(context, batch)).map(Boolean),
});

export async function offerFreeSeats(
  context: Context,
  eventIds: string[],
): Promise<void> {
  await notify(context, seatAvailable, {
    from: sql`${seatRequests} where ${inArray(seatRequests.event_id, eventIds)}`,
    userId: seatRequests.user_id,
    subjectId: seatRequests.event_id,
  });
}
