import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Tx } from '../platform/database/connection';
import { found } from '../platform/refusal';

/** A 404 unless the account exists, which it then does until the transaction ends. */
export async function holdPerson(tx: Tx, id: string): Promise<void> {
  found(
    await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, id))
      .for('key share'),
  );
}
