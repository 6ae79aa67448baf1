import { exportMyData, exportPerson } from '@arengo/contract/privacy';
import { recordAudit } from '../audit/recordAudit';
import type { Context } from '../platform/context';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { ownRecords } from './ownRecords';

function exportFile({ db, clock }: Context, userId: string): Promise<string> {
  return db.transaction(
    async (tx) => {
      const { user, ...lists } = ownRecords(tx, userId);
      const file: Record<string, unknown> = {
        exported_at: clock.now(),
        user: found(await user),
      };
      for (const [name, rows] of Object.entries(lists)) file[name] = await rows;
      return JSON.stringify(file, null, 2);
    },
    { isolationLevel: 'repeatable read' },
  );
}

export const exportMyDataRoute = route(exportMyData, (context, { caller }) =>
  exportFile(context, caller.id),
);

export const exportPersonRoute = route(
  exportPerson,
  async (context, { caller, params }) => {
    const file = await exportFile(context, params.id);
    await recordAudit(context, {
      action: 'person_exported',
      actor_id: caller.id,
      subject_id: params.id,
    });
    return file;
  },
);
