import { REVIEWERS } from '@arengo/contract/candidacies';
import { rolesAllow } from '@arengo/contract/core';
import { and, eq, isNotNull, ne, or, type SQL } from 'drizzle-orm';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/access';
import { attachments, candidacies } from './tables';

export function ownCandidacy(caller: Caller, id: string): SQL | undefined {
  return and(eq(candidacies.id, id), eq(candidacies.user_id, caller.id));
}

/** A draft stays its owner's alone, even once it is withdrawn. */
export function visibleCandidacy(caller: Caller, id: string): SQL | undefined {
  if (!rolesAllow(caller.roles, REVIEWERS)) return ownCandidacy(caller, id);
  return and(
    eq(candidacies.id, id),
    or(eq(candidacies.user_id, caller.id), isNotNull(candidacies.submitted_at)),
  );
}

/** Once certificates are turned off, those attached earlier show only to their owner. */
export function visibleAttachments(
  { settings }: Pick<Context, 'settings'>,
  caller: Caller,
  candidacyId: string,
): SQL | undefined {
  return and(
    visibleCandidacy(caller, candidacyId),
    eq(attachments.candidacy_id, candidacies.id),
    settings.CANDIDACY_CERTIFICATE
      ? undefined
      : or(
          ne(attachments.kind, 'certificate'),
          eq(candidacies.user_id, caller.id),
        ),
  );
}
