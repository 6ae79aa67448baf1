import { fullName } from '@arengo/contract/accounts';
import {
  getAttachmentFile,
  getCandidacy,
  type Attachment,
  type Candidacy,
  type ListedCandidacy,
} from '@arengo/contract/candidacies';
import { fillPath } from '@arengo/contract/core';
import { and, eq, getTableColumns, lte, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { currentYear, isMember } from '../membership/isMember';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/access';
import { route, type Sendable } from '../platform/http/route';
import { found } from '../platform/refusal';
import {
  attachments,
  candidacies,
  candidacySteps,
  type AttachmentRow,
  type CandidacyRow,
} from './tables';
import { visibleAttachments, visibleCandidacy } from './visibility';

export type WithApplicant = CandidacyRow & Pick<ListedCandidacy, 'applicant'>;

export function findWithApplicants(
  context: Context,
  which: SQL | undefined,
  { order, limit }: { order: SQL[]; limit: number } = { order: [], limit: 1 },
): Promise<WithApplicant[]> {
  return context.db
    .select({
      ...getTableColumns(candidacies),
      applicant: {
        first_name: users.first_name,
        last_name: users.last_name,
        city: users.city,
        is_member: isMember(users.id, currentYear(context)),
      },
    })
    .from(candidacies)
    .innerJoin(users, eq(users.id, candidacies.user_id))
    .where(which)
    .orderBy(...order)
    .limit(limit);
}

export function showAttachment(row: AttachmentRow): Sendable<Attachment> {
  return {
    ...row,
    file_path: fillPath(getAttachmentFile.path, {
      id: row.candidacy_id,
      attachment_id: row.id,
    }),
  };
}

export async function readCandidacy(
  context: Context,
  caller: Caller,
  id: string,
): Promise<Sendable<Candidacy>> {
  const { db } = context;
  const candidacy = found(
    await findWithApplicants(context, visibleCandidacy(caller, id)),
  );
  const files = await db
    .select(getTableColumns(attachments))
    .from(attachments)
    .innerJoin(candidacies, visibleAttachments(context, caller, id))
    .orderBy(attachments.created_at, attachments.id);
  const steps = await db
    .select({
      step: candidacySteps,
      reviewer: { first_name: users.first_name, last_name: users.last_name },
    })
    .from(candidacySteps)
    .leftJoin(users, eq(users.id, candidacySteps.reviewer_id))
    .where(
      and(
        eq(candidacySteps.candidacy_id, id),
        lte(candidacySteps.number, candidacy.version),
      ),
    )
    .orderBy(candidacySteps.number);

  const isOwn = candidacy.user_id === caller.id;
  return {
    ...candidacy,
    attachments: files.map(showAttachment),
    timeline: steps.map(({ step, reviewer }) => ({
      ...step,
      reviewer_name: reviewer && !isOwn ? fullName(reviewer) : null,
    })),
  };
}

export const getCandidacyRoute = route(
  getCandidacy,
  (context, { caller, params }) => readCandidacy(context, caller, params.id),
);
