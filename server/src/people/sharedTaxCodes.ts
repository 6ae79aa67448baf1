import { count, gt, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { census } from './census';

export const sharesTaxCode = sql<boolean>`exists (select 1 from users other where other.tax_code = users.tax_code and other.id <> users.id)`;

const findSharers = census(async ({ db }) => {
  const sharedCodes = db
    .select({ code: users.tax_code })
    .from(users)
    .where(isNotNull(users.tax_code))
    .groupBy(users.tax_code)
    .having(gt(count(), 1));
  const sharers = await db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.tax_code, sharedCodes));
  return sharers.map(({ id }) => id);
});

/** A condition. Those found are checked again, so a corrected person drops out at once. */
export async function isFlaggedForTaxCode(context: Context): Promise<SQL> {
  return sql`${users.id} = any(${sql.param(await findSharers(context))}::uuid[]) and ${sharesTaxCode}`;
}
