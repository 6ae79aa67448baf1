import {
  ATTACHMENT_RULES,
  MOST_ATTACHMENTS,
  addAttachment,
  candidacyProblems,
  removeAttachment,
} from '@arengo/contract/candidacies';
import { DAY } from '@arengo/contract/time';
import { and, eq } from 'drizzle-orm';
import type { Tx } from '../platform/database/connection';
import { receiveUpload } from '../platform/files/receiveUpload';
import { discardFiles } from '../platform/files/storage';
import { route } from '../platform/http/route';
import { spend } from '../platform/rateLimit';
import { Refusal, found } from '../platform/refusal';
import { lockForEditing } from './lockCandidacy';
import { showAttachment } from './readCandidacy';
import { attachments, type AttachmentRow } from './tables';

// Anyone may start drafts, so five files each would not keep one account from filling the disk.
const UPLOADS = { name: 'attachments', allowed: 100, perMs: DAY };

export const addAttachmentRoute = route(
  addAttachment,
  async (context, { caller, params, newId, request }) => {
    const id = newId();

    /** Refuses if the file has no place. Gives its record if this request is a repeat. */
    async function checkRoom(tx: Tx): Promise<AttachmentRow | undefined> {
      await lockForEditing(tx, caller, params.id);
      const held = await tx
        .select()
        .from(attachments)
        .where(eq(attachments.candidacy_id, params.id));
      const earlier = held.find((attachment) => attachment.id === id);
      if (!earlier && held.length >= MOST_ATTACHMENTS)
        throw new Refusal(candidacyProblems.too_many_files);
      return earlier;
    }

    // Asked before the file is read, to refuse quickly, and again after, when it counts.
    await context.db.transaction(checkRoom);
    await spend(context, UPLOADS, caller.id);
    const attachment = await receiveUpload(
      context,
      request,
      ATTACHMENT_RULES,
      async (db, { name, mime, sizeBytes, fields: { kind } }) => {
        if (kind === 'certificate' && !context.settings.CANDIDACY_CERTIFICATE)
          throw new Refusal(candidacyProblems.certificate_not_taken);
        const earlier = await checkRoom(db);
        if (earlier) {
          await discardFiles({ ...context, db }, [name]);
          return earlier;
        }
        return found(
          await db
            .insert(attachments)
            .values({
              id,
              candidacy_id: params.id,
              kind,
              stored_name: name,
              mime,
              size_bytes: sizeBytes,
              created_at: context.clock.now(),
            })
            .returning(),
        );
      },
    );
    return showAttachment(attachment);
  },
);

export const removeAttachmentRoute = route(
  removeAttachment,
  (context, { caller, params }) =>
    context.db.transaction(async (db) => {
      await lockForEditing(db, caller, params.id);
      const removed = await db
        .delete(attachments)
        .where(
          and(
            eq(attachments.id, params.attachment_id),
            eq(attachments.candidacy_id, params.id),
          ),
        )
        .returning();
      await discardFiles(
        { ...context, db },
        removed.map(({ stored_name }) => stored_name),
      );
    }),
);
