import { fileNameFor, getAttachmentFile } from '@arengo/contract/candidacies';
import { eq } from 'drizzle-orm';
import { recordAudit } from '../audit/recordAudit';
import { sendStoredFile } from '../platform/files/storage';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { attachments, candidacies } from './tables';
import { visibleAttachments } from './visibility';

export const getAttachmentFileRoute = route(
  getAttachmentFile,
  async (context, { caller, params, reply }) => {
    const { attachment, ownerId } = found(
      await context.db
        .select({ attachment: attachments, ownerId: candidacies.user_id })
        .from(attachments)
        .innerJoin(candidacies, visibleAttachments(context, caller, params.id))
        .where(eq(attachments.id, params.attachment_id)),
    );
    if (ownerId !== caller.id) {
      await recordAudit(context, {
        action: 'attachment_opened',
        actor_id: caller.id,
        subject_id: ownerId,
        details: { attachment: attachment.kind },
      });
    }
    return sendStoredFile(context, reply, {
      name: attachment.stored_name,
      mime: attachment.mime,
      saveAs: fileNameFor(attachment),
    });
  },
);
