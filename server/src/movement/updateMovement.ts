import { problems } from '@arengo/contract/core';
import { updateMovement } from '@arengo/contract/movement';
import { changedFields } from '../audit/changedFields';
import { recordAudit } from '../audit/recordAudit';
import { route } from '../platform/http/route';
import { Refusal, found, invalidField } from '../platform/refusal';
import { NEW_INSTALL, readMovement } from './readMovement';
import { movement } from './tables';

export const updateMovementRoute = route(
  updateMovement,
  (outer, { caller, body: { version, ...edit } }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      await db.insert(movement).values(NEW_INSTALL).onConflictDoNothing();
      const saved = found(await db.select().from(movement).for('update'));
      const fields = changedFields(saved, edit);
      if (fields.length === 0) return readMovement(context);

      if (version !== undefined && version !== saved.version)
        throw new Refusal(problems.edited_meanwhile);
      const noticeChanged = fields.includes('privacy_notice');
      if (noticeChanged && edit.privacy_notice === null) {
        throw invalidField('privacy_notice', {
          en: 'A published notice can be changed, but not removed.',
          it: 'Un’informativa pubblicata si può modificare, ma non eliminare.',
        });
      }
      await db.update(movement).set({
        ...edit,
        version: saved.version + 1,
        privacy_notice_version:
          saved.privacy_notice_version + Number(noticeChanged),
      });
      await recordAudit(context, {
        action: 'movement_changed',
        actor_id: caller.id,
        details: { fields },
      });
      return readMovement(context);
    }),
);
