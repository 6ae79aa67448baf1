import {
  APPLICATION,
  attach,
  draftWithDocuments,
  newMember,
  submitApplication,
} from '@arengo/test/candidacies';
import { join } from '@arengo/test/payments';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { expect, test } from 'vitest';

const stack = stackForSuite({ now: '2027-03-01T10:00:00Z' });
const submit = (person, { id }, edits?, headers?) =>
  person.post(`/candidacies/${id}/submit`, edits, headers);

test('a draft may be empty, short or still too long, and keeps what an edit leaves out', async () => {
  const person = await stack.person();
  const draft = await ok(person.post('/candidacies'));
  expect(draft).toMatchObject({
    status: 'draft',
    election_type: null,
    submitted_at: null,
    timeline: [],
  });

  const path = `/candidacies/${draft.id}`;
  await ok(
    person.patch(path, {
      constituency: '  Forlì \n centro ',
      bio: 'One\r\nTwo',
    }),
  );
  expect(
    await ok(person.patch(path, { motivation: 'a'.repeat(3500) })),
  ).toMatchObject({
    constituency: 'Forlì centro',
    bio: 'One\nTwo',
    motivation: 'a'.repeat(3500),
  });
});

test('the form can’t set the status, the owner or the reviewer’s note', async () => {
  const [person, other] = [await stack.person(), await stack.person()];
  const extras = {
    status: 'accepted',
    user_id: other.user.id,
    reviewer_note: 'Splendid',
  };

  const { id } = await ok(person.post('/candidacies', extras));

  expect(await ok(person.patch(`/candidacies/${id}`, extras))).toMatchObject({
    status: 'draft',
    user_id: person.user.id,
    reviewer_note: null,
  });
});

test('the list holds one’s own applications, newest first, and a repeated start adds none', async () => {
  const person = await stack.person();
  await ok((await stack.person()).post('/candidacies'));
  for (const constituency of ['Asti', 'Bari', 'Bari', 'Como']) {
    await stack.advance(1000);
    await ok(
      person.post(
        '/candidacies',
        { constituency },
        { 'idempotency-key': constituency },
      ),
    );
  }

  const first = await ok(person.get('/me/candidacies?limit=2'));
  const second = await ok(
    person.get(`/me/candidacies?cursor=${first.next_cursor}`),
  );

  expect(
    [...first.items, ...second.items].map((item) => item.constituency),
  ).toEqual(['Como', 'Bari', 'Asti']);
});

test('submitting names everything that is missing, in the person’s language', async () => {
  const member = await newMember(stack);
  const draft = await ok(member.post('/candidacies'));

  expect((await submit(member, draft)).body.fields).toEqual({
    election_type: 'Fill this in.',
    constituency: 'Fill this in.',
    motivation: 'Use at least 100 characters.',
    bio: 'Fill this in.',
    id_document: 'Attach your ID document.',
    cv: 'Attach your CV.',
  });
  const { body } = await submit(member, draft, {}, { 'accept-language': 'it' });
  expect(body.fields.cv).toBe('Allega il tuo curriculum.');
});

test.each([
  ['id_document', 'cv'],
  ['cv', 'id_document'],
])(
  'without the %s it stays a draft, and a certificate is no substitute',
  async (missing, present) => {
    const member = await newMember(stack);
    const draft = await ok(member.post('/candidacies', APPLICATION));
    await ok(attach(member, draft, present));
    await ok(attach(member, draft, 'certificate'));

    const refused = await submit(member, draft);
    expect(refused.status).toBe(400);
    expect(Object.keys(refused.body.fields)).toEqual([missing]);
    expect((await ok(member.get(`/candidacies/${draft.id}`))).status).toBe(
      'draft',
    );

    await ok(attach(member, draft, missing));
    expect(await ok(submit(member, draft))).toMatchObject({
      status: 'submitted',
      submitted_at: expect.any(String),
    });
  },
);

test.each([
  [99, 400],
  [100, 200],
  [3000, 200],
  [3001, 400],
])(
  'a motivation of %i characters, emoji included, answers %i',
  async (length, status) => {
    const member = await newMember(stack);
    const draft = await draftWithDocuments(member, {
      motivation: ` ${'🌳'.repeat(length)}\n`,
    });
    expect((await submit(member, draft)).status).toBe(status);
  },
);

test('last edits are judged and saved with the submission, and later ones are refused', async () => {
  const member = await newMember(stack);
  const draft = await draftWithDocuments(member);
  expect((await submit(member, draft, { bio: ' ' })).status).toBe(400);

  const submitted = await ok(submit(member, draft, { bio: 'Nurse.' }));

  expect(submitted.bio).toBe('Nurse.');
  expect(await ok(submit(member, draft, { bio: 'Nurse.' }))).toEqual(submitted);
  expect((await submit(member, draft, { bio: 'Pilot.' })).status).toBe(409);
});

test('text and files are fixed once submitted, and open again when information is asked for', async () => {
  const member = await newMember(stack);
  const reviewer = await stack.person({ roles: ['reviewer'] });
  const candidacy = await submitApplication(member);
  const path = `/candidacies/${candidacy.id}`;
  const tryEdits = async () => [
    (await member.patch(path, { bio: 'Pilot.' })).status,
    (await attach(member, candidacy, 'certificate')).status,
    (await member.delete(candidacy.attachments[0].file_path)).status,
  ];

  expect(await tryEdits()).toEqual([409, 409, 409]);
  await ok(
    reviewer.post(`${path}/review`, {
      status: 'needs_info',
      note: 'The ID has expired.',
    }),
  );
  expect(await tryEdits()).toEqual([200, 200, 200]);
  expect((await submit(member, candidacy)).body.fields).toHaveProperty(
    'id_document',
  );
});

test('only an active member submits: not before joining, nor once the card has expired', async () => {
  const person = await stack.person();
  const [first, second] = [
    await draftWithDocuments(person),
    await draftWithDocuments(person),
  ];
  const refusal = { status: 403, body: { code: 'membership_required' } };

  expect(await submit(person, first)).toMatchObject(refusal);
  await join(stack, person);
  await ok(submit(person, first));
  await stack.moveClock('2027-12-31T23:00:01Z');
  expect(await submit(person, second)).toMatchObject(refusal);
});
