import {
  awaitsReview,
  listMyCandidacies,
  listReviewQueue,
} from '@arengo/contract/candidacies';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { keyset } from '../platform/database/keyset';
import { route } from '../platform/http/route';
import { findWithApplicants } from './readCandidacy';
import { candidacies, isWaiting } from './tables';

export const listMyCandidaciesRoute = route(
  listMyCandidacies,
  async (context, { caller, query }) => {
    const paging = keyset(query, 'desc', [
      candidacies.created_at,
      candidacies.id,
    ]);
    const rows = await findWithApplicants(
      context,
      and(eq(candidacies.user_id, caller.id), paging.after),
      paging,
    );
    return paging.page(rows, (row) => [row.created_at, row.id]);
  },
);

export const listReviewQueueRoute = route(
  listReviewQueue,
  async (context, { caller, query }) => {
    const { status, election_type } = query;
    const paging = keyset(
      query,
      !status || awaitsReview(status) ? 'asc' : 'desc',
      [candidacies.submitted_at, candidacies.id],
    );
    const rows = await findWithApplicants(
      context,
      and(
        status ? eq(candidacies.status, status) : isWaiting(candidacies.status),
        election_type && eq(candidacies.election_type, election_type),
        isNotNull(candidacies.submitted_at),
        ne(candidacies.user_id, caller.id),
        paging.after,
      ),
      paging,
    );
    return paging.page(rows, (row) => [row.submitted_at as Date, row.id]);
  },
);
