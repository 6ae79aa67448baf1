import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aCard } from '../membership/samples';
import { aUser, page, renderApp } from '../support/renderApp';

export { press } from '../membership/samples';

const GIULIA = aUser();
export const REVIEWER = aUser({ username: 'marco', roles: ['reviewer'] });

export const aFile = (kind) => ({
  id: randomUUID(),
  candidacy_id: 'c1',
  kind,
  mime: 'application/pdf',
  size_bytes: 340 * 1024,
  created_at: '2027-02-18T20:00:00Z',
});

export const aStep = (status, fields = {}) => ({
  status,
  note: null,
  reviewer_name: null,
  at: '2027-03-05T08:02:00Z',
  ...fields,
});

export const aCandidacy = (timeline = [], fields = {}) => ({
  id: 'c1',
  user_id: GIULIA.id,
  applicant: { ...GIULIA, city: 'Torino', is_member: true },
  election_type: 'municipal',
  constituency: 'Torino, district 4',
  motivation: 'Libraries should stay open in the evening.'.repeat(3),
  bio: 'Teacher.',
  status: timeline.at(-1)?.status ?? 'draft',
  reviewer_note: timeline.at(-1)?.note ?? null,
  version: timeline.length,
  submitted_at: timeline[0]?.at ?? null,
  updated_at: '2027-03-05T08:02:00Z',
  attachments: [aFile('id_document'), aFile('cv')],
  timeline,
  ...fields,
});

const BLANK = {
  election_type: null,
  constituency: '',
  motivation: '',
  bio: '',
  attachments: [],
};

/** The server holds one application, in `app.held.candidacy`, and applies the app's writes to it. */
export async function openCandidacies(
  path,
  { candidacy = undefined, replies = {}, ...options } = {},
) {
  const held = { candidacy };
  const change = (fields) =>
    (held.candidacy = { ...held.candidacy, ...fields });
  const move = (status, note = null) =>
    change({
      status,
      version: held.candidacy.version + 1,
      timeline: [...held.candidacy.timeline, aStep(status, { note })],
    });
  const list = () => page(held.candidacy ? [held.candidacy] : []);

  const app = await renderApp({
    user: GIULIA,
    path,
    now: '2027-03-05T10:00:00Z',
    ...options,
    replies: {
      'GET /me/card': { card: aCard(2027) },
      'GET /me/candidacies': list,
      'GET /review/candidacies': list,
      'GET /candidacies/:id': () => held.candidacy,
      'POST /candidacies': () => change(aCandidacy([], BLANK)),
      'PATCH /candidacies/:id': ({ body }) => change(body),
      'POST /candidacies/:id/submit': ({ body }) =>
        change(body) && move('submitted'),
      'POST /candidacies/:id/withdraw': () => move('withdrawn'),
      'POST /candidacies/:id/review': ({ body }) =>
        move(body.status, body.note),
      'POST /candidacies/:id/attachments': ({ form }) =>
        change({
          attachments: [...held.candidacy.attachments, aFile(form.kind)],
        }).attachments.at(-1),
      'DELETE /candidacies/:id/attachments/:file': ({ path: removed }) =>
        void change({
          attachments: held.candidacy.attachments.filter(
            ({ id }) => !removed.endsWith(id),
          ),
        }),
      ...replies,
    },
  });
  return Object.assign(app, { held });
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export const button = (name) => screen.getByRole('button', { name });
