import { users } from '@arengo/server/accounts/tables';
import { movement } from '@arengo/server/movement/tables';
import type { Context } from '@arengo/server/platform/context';
import { sql } from 'drizzle-orm';
import { rm } from 'node:fs/promises';
import { seedCandidacies } from './candidacies';
import { seedDocuments } from './documents';
import { seedCommunity } from './community';
import { seedEvents, type DemoEvents } from './events';
import { seedMemberships } from './memberships';
import { seedMovement } from './movement';
import { seedNews } from './news';
import { seedPeople, type DemoPeople } from './people';
import { seedSupport } from './support';
import { seedTickets } from './tickets';

export interface Demo {
  people: DemoPeople;
  events: DemoEvents;
}

/** Run in this order, inside one transaction. */
const SEEDERS: ((context: Context, demo: Demo) => Promise<void>)[] = [
  seedMovement,
  seedMemberships,
  seedCandidacies,
  seedTickets,
  seedCommunity,
  seedNews,
  seedDocuments,
  seedSupport,
];

/** Only an empty database is seeded, so that test logins never reach real data. */
export async function seedIfEmpty(context: Context): Promise<void> {
  await context.db.transaction(async (db) => {
    if ((await db.$count(users)) + (await db.$count(movement)) > 0) return;
    const seeding = { ...context, db };
    const demo = {
      people: await seedPeople(seeding),
      events: await seedEvents(seeding),
    };
    for (const seed of SEEDERS) await seed(seeding, demo);
  });
}

export async function eraseEverything({
  db,
  settings,
}: Context): Promise<void> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const tables = sql.join(
    rows.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  await db.execute(sql`truncate ${tables}, pgboss.job restart identity`);
  await rm(settings.FILES_DIR, { recursive: true, force: true });
}
