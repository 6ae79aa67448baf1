import { draftWithDocuments, newMember } from '@arengo/test/candidacies';
import { phoneOf } from '@arengo/test/phone';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite({ now: '2027-03-01T10:00:00Z' });

const ROAD_TO = {
  draft: [],
  submitted: ['submitted'],
  under_review: ['submitted', 'under_review'],
  needs_info: ['submitted', 'under_review', 'needs_info'],
  accepted: ['submitted', 'under_review', 'accepted'],
  rejected: ['submitted', 'under_review', 'rejected'],
  withdrawn: ['submitted', 'withdrawn'],
};

// Written apart from the contract's rule: the steps that each allowed change adds. The two with none are repeats.
const ALLOWED = {
  'draft submitted': ['submitted'],
  'draft withdrawn': ['withdrawn'],
  'submitted submitted': [],
  'submitted under_review': ['under_review'],
  'submitted needs_info': ['under_review', 'needs_info'],
  'submitted accepted': ['under_review', 'accepted'],
  'submitted rejected': ['under_review', 'rejected'],
  'submitted withdrawn': ['withdrawn'],
  'under_review needs_info': ['needs_info'],
  'under_review accepted': ['accepted'],
  'under_review rejected': ['rejected'],
  'needs_info submitted': ['submitted'],
  'needs_info withdrawn': ['withdrawn'],
  'withdrawn withdrawn': [],
};

const STATUSES = Object.keys(ROAD_TO);
const APPLICANTS_ROUTES = { submitted: 'submit', withdrawn: 'withdraw' };

function refusalOf(from, to) {
  if (to === 'draft') return 'invalid_input';
  return from === 'draft' ? 'not_found' : 'status_not_allowed';
}

test.each(STATUSES.flatMap((from) => STATUSES.map((to) => [from, to])))(
  'from %s to %s',
  async (from, to) => {
    const member = await newMember(stack);
    const phone = await phoneOf(stack, member);
    const path = `/candidacies/${(await draftWithDocuments(member)).id}`;
    async function setStatus(status) {
      const own = APPLICANTS_ROUTES[status];
      if (own) return member.post(`${path}/${own}`);
      const reviewer = await stack.person({ roles: ['reviewer'] });
      return reviewer.post(`${path}/review`, { status, note: 'Noted.' });
    }
    const road = ROAD_TO[from];
    for (const status of road) await ok(setStatus(status));

    const { body } = await setStatus(to);

    const added = ALLOWED[`${from} ${to}`];
    expect(body.code).toBe(added ? undefined : refusalOf(from, to));
    const { status, timeline } = await ok(member.get(path));
    expect(status).toBe(added ? to : from);
    expect(timeline.map((step) => step.status)).toEqual([
      ...road,
      ...(added ?? []),
    ]);
    expect(await phone.pushes('candidacy_status')).toHaveLength(
      road.length + (added?.length ? 1 : 0),
    );
  },
);
