import type { SignedIn } from '@arengo/contract/accounts';
import { APP_SESSION, startSession } from '@arengo/server/accounts/sessions';
import { users, type UserRow } from '@arengo/server/accounts/tables';
import type { Context } from '@arengo/server/platform/context';
import type { Sendable } from '@arengo/server/platform/http/route';
import { found } from '@arengo/server/platform/refusal';
import { randomBytes } from 'node:crypto';

export type PersonFields = Partial<typeof users.$inferInsert>;

/** A person who has already proved their address. */
export async function createPerson(
  { db, clock }: Context,
  { roles = [], ...fields }: PersonFields,
): Promise<UserRow> {
  const username =
    fields.username ?? `person_${randomBytes(6).toString('hex')}`;
  return found(
    await db
      .insert(users)
      .values({
        email: `${username}@arengo.test`,
        first_name: 'Ada',
        last_name: 'Prova',
        privacy_consent_at: clock.now(),
        created_at: clock.now(),
        ...fields,
        username,
        roles: [...new Set(['supporter' as const, ...roles])],
      })
      .returning(),
  );
}

export async function createSignedInPerson(
  context: Context,
  fields: PersonFields,
): Promise<Sendable<SignedIn>> {
  const user = await createPerson(context, fields);
  const token = await startSession(
    context.db,
    user.id,
    { ...APP_SESSION, opens_office: true },
    context.clock.now(),
  );
  return { token, user };
}
