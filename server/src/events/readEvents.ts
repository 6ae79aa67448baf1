import {
  getEditedEvent,
  getEvent,
  listEditedEvents,
  listEvents,
  type EditedEvent,
} from '@arengo/contract/events';
import type { Page, PageQuery } from '@arengo/contract/core';
import { eq, gt, lte, type SQL } from 'drizzle-orm';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import { buildPageCondition } from '../platform/database/search';
import { route, type Sendable } from '../platform/http/route';
import { findEvent } from './findEvent';
import { showEvent } from './showEvent';
import { events } from './tables';

async function selectEventPage(
  db: Db,
  query: PageQuery & { q?: string },
  direction: 'asc' | 'desc',
  conditions: (SQL | undefined)[],
): Promise<Page<Sendable<EditedEvent>>> {
  const paging = keyset(query, direction, [events.starts_at, events.id]);
  const rows = await db
    .select()
    .from(events)
    .where(buildPageCondition(events, query.q, conditions, paging))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows.map(showEvent), (row) => [row.starts_at, row.id]);
}

export const listEventsRoute = route(listEvents, ({ db, clock }, { query }) =>
  selectEventPage(db, query, 'asc', [
    gt(events.ends_at, clock.now()),
    query.type && eq(events.type, query.type),
    query.region && eq(events.region, query.region),
  ]),
);

export const listEditedEventsRoute = route(
  listEditedEvents,
  ({ db, clock }, { query }) => {
    const coming = query.when === 'coming';
    return selectEventPage(db, query, coming ? 'asc' : 'desc', [
      (coming ? gt : lte)(events.ends_at, clock.now()),
    ]);
  },
);

export const getEventRoutes = [getEvent, getEditedEvent].map((endpoint) =>
  route(endpoint, async ({ db }, { params }) =>
    showEvent(await findEvent(db, params.id)),
  ),
);
