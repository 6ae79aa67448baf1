import { emailSchema } from '@arengo/contract/core';
import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { findUser } from '../accounts/findUser';
import { users, type UserRow } from '../accounts/tables';
import { recordAudit } from '../audit/recordAudit';
import { systemClock } from '../platform/clock';
import type { Tx } from '../platform/database/connection';
import { createLog } from '../platform/log';
import { found } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import { openDatabase } from './openDatabase';

/** It has no password, so only someone who reads that mailbox can open it. */
async function createAccount(db: Tx, email: string): Promise<UserRow> {
  const now = systemClock.now();
  const username = `admin_${randomBytes(3).toString('hex')}`;
  return found(
    await db
      .insert(users)
      .values({
        email,
        username,
        first_name: 'Arengo',
        last_name: 'Admin',
        privacy_consent_at: now,
        created_at: now,
      })
      .returning(),
  );
}

async function grantAdmin(db: Tx, email: string): Promise<UserRow> {
  const user =
    (await findUser(db, 'email', email)) ?? (await createAccount(db, email));
  if (user.roles.includes('admin')) return user;
  await db
    .update(users)
    .set({ roles: [...user.roles, 'admin'] })
    .where(eq(users.id, user.id));
  await recordAudit(
    { db, clock: systemClock },
    {
      action: 'roles_changed',
      subject_id: user.id,
      details: { granted: ['admin'], removed: [] },
    },
  );
  return user;
}

export async function makeAdmin(
  settings: Settings,
  typed: string,
): Promise<void> {
  const email = emailSchema.safeParse(typed).data;
  if (!email) throw new Error(`${typed} is not an e-mail address.`);

  const database = await openDatabase(settings, createLog(settings));
  try {
    await database.migrate();
    const { password_hash } = await database.db.transaction((tx) =>
      grantAdmin(tx, email),
    );
    const nextStep = password_hash
      ? 'sign in'
      : 'choose “Forgot password” to set a password';
    console.log(
      `${email} is an admin. Open ${settings.PUBLIC_URL}/office/ and ${nextStep}.`,
    );
  } finally {
    await database.close();
  }
}
