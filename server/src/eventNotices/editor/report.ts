import {
  listEventSendings,
  listUnreachedHolders,
} from '@arengo/contract/events';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import {
  countDeliveries,
  reachedByNothing,
} from '../../notifications/deliveries';
import { keyset } from '../../platform/database/keyset';
import { route } from '../../platform/http/route';
import { found } from '../../platform/refusal';
import { eventSendings } from '../tables';

export const listEventSendingsRoute = route(
  listEventSendings,
  async ({ db }, { params, query, language }) => {
    const paging = keyset(query, 'desc', [
      eventSendings.created_at,
      eventSendings.id,
    ]);
    const sendings = await db
      .select()
      .from(eventSendings)
      .where(and(eq(eventSendings.event_id, params.id), paging.after))
      .orderBy(...paging.order)
      .limit(paging.limit);
    const worded = sendings.map((sending) => ({
      ...sending,
      ...sending.wording[language],
    }));
    return paging.page(await countDeliveries(db, worded), (sending) => [
      sending.created_at,
      sending.id,
    ]);
  },
);

export const listUnreachedHoldersRoute = route(
  listUnreachedHolders,
  async ({ db }, { params, query }) => {
    // Only these two are reason enough to show an editor how to contact someone.
    const sending = found(
      await db
        .select({ id: eventSendings.id })
        .from(eventSendings)
        .where(
          and(
            eq(eventSendings.id, params.id),
            inArray(eventSendings.kind, ['event_changed', 'event_cancelled']),
          ),
        ),
    );
    const { id, first_name, last_name, email, phone } = users;
    const paging = keyset(query, 'asc', [last_name, id]);
    const people = await db
      .select({ id, first_name, last_name, email, phone })
      .from(users)
      .where(and(reachedByNothing(sending.id), paging.after))
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(people, (person) => [person.last_name, person.id]);
  },
);
