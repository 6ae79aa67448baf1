import {
  correctionSchema,
  getPerson,
  type Person,
} from '@arengo/contract/people';
import { and, desc, eq, ne } from 'drizzle-orm';
import { crc32 } from 'node:zlib';
import { users, type UserRow } from '../accounts/tables';
import { asMembership } from '../membership/readCard';
import { memberships } from '../membership/tables';
import { today } from '../membership/today';
import type { Context } from '../platform/context';
import { route, type Sendable } from '../platform/http/route';
import { found } from '../platform/refusal';

const MOST_SHARERS_SHOWN = 20;

/** Drawn from the details themselves, so it also notices what the person changed in the app. */
export function versionOf(person: UserRow): number {
  const details = correctionSchema.keyof().options.map((name) => person[name]);
  return crc32(JSON.stringify(details)) >>> 1;
}

export async function readPerson(
  context: Context,
  id: string,
): Promise<Sendable<Person>> {
  const { db } = context;
  const person = found(await db.select().from(users).where(eq(users.id, id)));
  const held = await db
    .select()
    .from(memberships)
    .where(eq(memberships.user_id, id))
    .orderBy(desc(memberships.year));
  return {
    ...person,
    version: versionOf(person),
    memberships: held.map((row) => asMembership(row, today(context))),
    same_tax_code: person.tax_code
      ? await db
          .select()
          .from(users)
          .where(and(eq(users.tax_code, person.tax_code), ne(users.id, id)))
          .limit(MOST_SHARERS_SHOWN)
      : [],
  };
}

export const getPersonRoute = route(getPerson, (context, { params }) =>
  readPerson(context, params.id),
);
