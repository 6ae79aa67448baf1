import { REQUIRED, problems } from '@arengo/contract/core';
import { correctPerson } from '@arengo/contract/people';
import { eq } from 'drizzle-orm';
import { mailedCodes, users } from '../accounts/tables';
import { changedFields } from '../audit/changedFields';
import { recordAudit } from '../audit/recordAudit';
import { checkIdentity } from '../membership/checkIdentity';
import { lockHolder } from '../membership/lockHolder';
import { isUniqueViolation } from '../platform/database/violations';
import { route } from '../platform/http/route';
import { Refusal, invalidField } from '../platform/refusal';
import { readPerson, versionOf } from './readPerson';

function explainClash(thrown: unknown): never {
  if (!isUniqueViolation(thrown)) throw thrown;
  throw invalidField('email', {
    en: 'Another account has this address.',
    it: 'Questo indirizzo appartiene a un altro account.',
  });
}

export const correctPersonRoute = route(
  correctPerson,
  (outer, { caller, params: { id }, body: { version, ...edit } }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      const { person } = await lockHolder(context, id);
      const fields = changedFields(person, edit);
      if (fields.length === 0) return readPerson(context, id);

      if (version !== undefined && version !== versionOf(person))
        throw new Refusal(problems.edited_meanwhile);
      const { email, birth_date, tax_code } = { ...person, ...edit };
      if (birth_date && tax_code)
        checkIdentity(context, { birth_date, tax_code });
      if (email !== person.email) {
        if (email === null) throw invalidField('email', REQUIRED);
        // Whoever reads the old mailbox must not get in with a code sent there.
        await db.delete(mailedCodes).where(eq(mailedCodes.user_id, id));
      }
      await db
        .update(users)
        .set(edit)
        .where(eq(users.id, id))
        .catch(explainClash);
      await recordAudit(context, {
        action: 'person_corrected',
        actor_id: caller.id,
        subject_id: id,
        details: { fields },
      });
      return readPerson(context, id);
    }),
);
