import { changeRoles, grantedRoleSchema } from '@arengo/contract/people';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { recordAudit } from '../audit/recordAudit';
import { lockHolder } from '../membership/lockHolder';
import { callerTopic } from '../platform/http/access';
import { route } from '../platform/http/route';
import { readPerson } from './readPerson';
import { keepAnotherAdmin } from './team';

export const changeRolesRoute = route(
  changeRoles,
  (outer, { caller, params: { id }, body }) =>
    outer.db.transaction(async (db) => {
      const context = { ...outer, db };
      if (body.admin === false) await keepAnotherAdmin(db, id);
      const { person } = await lockHolder(context, id);
      const before = grantedRoleSchema.options.filter((role) =>
        person.roles.includes(role),
      );
      const after = grantedRoleSchema.options.filter(
        (role) => body[role] ?? before.includes(role),
      );
      const granted = after.filter((role) => !before.includes(role));
      const removed = before.filter((role) => !after.includes(role));

      if (granted.length > 0 || removed.length > 0) {
        await db
          .update(users)
          .set({ roles: ['supporter', ...after] })
          .where(eq(users.id, id));
        await recordAudit(context, {
          action: 'roles_changed',
          actor_id: caller.id,
          subject_id: id,
          details: { granted, removed },
        });
        await context.live.publish(db, [callerTopic(id)]);
      }
      return readPerson(context, id);
    }),
);
