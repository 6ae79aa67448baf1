import { eq } from 'drizzle-orm';
import type { Db } from '../platform/database/connection';
import { users, type UserRow } from './tables';

export async function findUser(
  db: Db,
  by: 'id' | 'email' | 'username',
  value: string | null | undefined,
): Promise<UserRow | undefined> {
  if (!value) return undefined;
  const [user] = await db.select().from(users).where(eq(users[by], value));
  return user;
}
