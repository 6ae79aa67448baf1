import {
  APPLICATION,
  PDF,
  attach,
  draftWithDocuments,
  newMember,
  submitApplication,
} from '@arengo/test/candidacies';
import { phoneOf } from '@arengo/test/phone';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { beforeEach, describe, expect, test } from 'vitest';

const stack = stackForSuite({ now: '2027-03-01T10:00:00Z' });
const NOTE = 'The back of your ID is missing.';

let member, reviewer;
beforeEach(async () => {
  await stack.query`delete from candidacies`;
  member = await newMember(stack, {
    first_name: 'Giulia',
    last_name: 'Ferraro',
  });
  reviewer = await stack.person({
    roles: ['reviewer'],
    first_name: 'Elena',
    last_name: 'Sartori',
  });
});
const read = (person, { id }) => person.get(`/candidacies/${id}`);
const review = (person, { id }, body) =>
  person.post(`/candidacies/${id}/review`, body);
const queue = async (filter = '', person = reviewer) =>
  (await ok(person.get(`/review/candidacies?${filter}`))).items.map(
    (item) => item.constituency,
  );

describe('a decision', () => {
  test('sends one push that gives nothing away, and the note is in the application', async () => {
    const candidacy = await submitApplication(member);
    await stack.catchUp();
    const phone = await phoneOf(stack, member);

    await ok(review(reviewer, candidacy, { status: 'needs_info', note: NOTE }));

    const pushes = await phone.pushes();
    expect(pushes).toMatchObject([
      {
        title: 'Your application has news',
        body: 'Open it to see what has changed.',
      },
    ]);
    expect(pushes[0].data).toEqual({
      id: expect.any(String),
      topic: 'candidacy',
      kind: 'candidacy_status',
      candidacy_id: candidacy.id,
    });
    expect(await ok(read(member, candidacy))).toMatchObject({
      status: 'needs_info',
      reviewer_note: NOTE,
    });
  });

  test('sends nothing with the topic off', async () => {
    const phone = await phoneOf(stack, member);
    await ok(member.patch('/me', { notif_prefs: { candidacy: false } }));

    await ok(
      review(reviewer, await submitApplication(member), { status: 'accepted' }),
    );

    expect([...(await phone.pushes()), ...(await phone.inbox())]).toEqual([]);
  });

  test('stays in the timeline with its note, and only reviewers learn whose it was', async () => {
    const candidacy = await submitApplication(member);
    await ok(review(reviewer, candidacy, { status: 'needs_info', note: NOTE }));
    await ok(member.post(`/candidacies/${candidacy.id}/submit`));
    const accepted = await ok(
      review(reviewer, candidacy, { status: 'accepted', note: 'Welcome.' }),
    );

    expect(
      accepted.timeline.map((step) => [
        step.status,
        step.note,
        step.reviewer_name,
      ]),
    ).toEqual([
      ['submitted', null, null],
      ['under_review', null, 'Elena Sartori'],
      ['needs_info', NOTE, 'Elena Sartori'],
      ['submitted', null, null],
      ['under_review', null, 'Elena Sartori'],
      ['accepted', 'Welcome.', 'Elena Sartori'],
    ]);
    const seen = JSON.stringify(await ok(read(member, candidacy)));
    expect(seen).toContain(NOTE);
    expect(seen).not.toMatch(new RegExp(`Sartori|${reviewer.user.id}`));
  });

  test('outlives its reviewer’s account', async () => {
    const candidacy = await submitApplication(member);
    await ok(review(reviewer, candidacy, { status: 'rejected', note: NOTE }));

    await stack.query`delete from users where id = ${reviewer.user.id}`;

    expect((await ok(read(member, candidacy))).timeline[2]).toMatchObject({
      status: 'rejected',
      note: NOTE,
    });
  });

  test('that asks for information must say which', async () => {
    const { body } = await review(reviewer, await submitApplication(member), {
      status: 'needs_info',
      note: ' \n',
    });
    expect(body.fields).toEqual({
      note: 'Tell the applicant what is missing.',
    });
  });

  test('sent again after a lost reply changes nothing', async () => {
    const candidacy = await submitApplication(member);
    const decision = {
      status: 'accepted',
      note: '',
      version: candidacy.version,
    };

    const first = await ok(review(reviewer, candidacy, decision));

    expect(await ok(review(reviewer, candidacy, decision))).toEqual(first);
  });

  test('on a text that has since been rewritten is refused', async () => {
    const asRead = await submitApplication(member);
    const colleague = await stack.person({ roles: ['reviewer'] });
    await ok(review(colleague, asRead, { status: 'needs_info', note: NOTE }));
    await ok(
      member.post(`/candidacies/${asRead.id}/submit`, { constituency: 'Roma' }),
    );

    expect(
      await review(reviewer, asRead, {
        status: 'accepted',
        version: asRead.version,
      }),
    ).toMatchObject({
      status: 409,
      body: { code: 'candidacy_changed' },
    });
  });

  test('on one’s own application is refused, and it is not in one’s queue', async () => {
    const both = await newMember(stack, { roles: ['reviewer'] });
    const own = await submitApplication(both);

    expect(await review(both, own, { status: 'accepted' })).toMatchObject({
      status: 403,
      body: { code: 'own_candidacy' },
    });
    expect(await queue('', both)).toEqual([]);
    await ok(review(reviewer, own, { status: 'rejected' }));
    expect(JSON.stringify(await ok(read(both, own)))).not.toContain('Sartori');
  });
});

describe('the queue', () => {
  test('starts with those who have waited longest, and filters by status and election', async () => {
    for (const [constituency, election_type, status] of [
      ['Asti', 'municipal', 'under_review'],
      ['Basilicata', 'regional'],
      ['Como', 'municipal', 'accepted'],
      ['Domodossola', 'municipal'],
      ['Emilia', 'regional', 'accepted'],
    ]) {
      const candidacy = await submitApplication(member, {
        constituency,
        election_type,
      });
      if (status) await ok(review(reviewer, candidacy, { status }));
    }

    expect(await queue()).toEqual(['Asti', 'Basilicata', 'Domodossola']);
    expect(await queue('election_type=municipal')).toEqual([
      'Asti',
      'Domodossola',
    ]);
    expect(await queue('status=submitted')).toEqual([
      'Basilicata',
      'Domodossola',
    ]);
    expect(await queue('status=accepted')).toEqual(['Emilia', 'Como']);
    expect(await queue('status=accepted&election_type=regional')).toEqual([
      'Emilia',
    ]);
    const { items, next_cursor } = await ok(
      reviewer.get('/review/candidacies?limit=2'),
    );
    expect(items[0].applicant).toEqual({
      first_name: 'Giulia',
      last_name: 'Ferraro',
      city: 'Torino',
      is_member: true,
    });
    expect(await queue(`cursor=${next_cursor}`)).toEqual(['Domodossola']);
  });

  test('never shows a draft or its files, even once it is withdrawn', async () => {
    const draft = await draftWithDocuments(member);
    const attempts = async () => [
      (await read(reviewer, draft)).status,
      (await reviewer.get(draft.attachments[0].file_path)).status,
      ...(await queue()),
      ...(await queue('status=withdrawn')),
    ];

    expect(await attempts()).toEqual([404, 404]);
    expect(
      (await reviewer.get('/review/candidacies?status=draft')).status,
    ).toBe(400);
    await ok(member.post(`/candidacies/${draft.id}/withdraw`));
    expect(await attempts()).toEqual([404, 404]);
  });
});

describe('other people', () => {
  test('without the reviewer’s role see neither application nor files, whatever else they are', async () => {
    const candidacy = await submitApplication(member);
    const other = await stack.person({
      roles: ['staff', 'moderator', 'editor', 'admin'],
    });
    const theirs = await ok(other.post('/candidacies'));
    const [file] = candidacy.attachments;
    const throughTheirs = `/candidacies/${theirs.id}/attachments/${file.id}`;

    for (const path of [
      `/candidacies/${candidacy.id}`,
      file.file_path,
      throughTheirs,
    ])
      expect((await other.get(path)).status).toBe(404);
    await other.delete(throughTheirs);
    expect(await ok(read(member, candidacy))).toEqual(candidacy);
  });

  test('can’t act for the applicant, reviewers included', async () => {
    const candidacy = await submitApplication(member);
    await ok(review(reviewer, candidacy, { status: 'needs_info', note: NOTE }));
    const path = `/candidacies/${candidacy.id}`;

    const answers = await Promise.all([
      reviewer.patch(path, { bio: 'Pilot.' }),
      reviewer.post(`${path}/submit`),
      reviewer.post(`${path}/withdraw`),
      attach(reviewer, candidacy, 'cv'),
      reviewer.delete(candidacy.attachments[0].file_path),
    ]);

    expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(404));
  });
});

test('the audit log records a reviewer’s opening a file, and not its owner’s', async () => {
  const admin = await stack.person({ roles: ['admin'] });
  const [{ file_path }] = (await submitApplication(member)).attachments;
  await ok(member.get(file_path));

  const opened = await reviewer.get(file_path);

  expect(opened.body).toEqual(PDF);
  expect(opened.headers.get('cache-control')).toBe('no-store');
  expect((await ok(admin.get('/admin/audit'))).items).toMatchObject([
    {
      action: 'attachment_opened',
      actor: { id: reviewer.user.id },
      subject: { id: member.user.id },
      details: { attachment: 'id_document' },
    },
  ]);
});

describe('with certificates turned off', () => {
  const without = stackForSuite({ settings: { CANDIDACY_CERTIFICATE: 'Off' } });

  test('the app is told, and none is taken', async () => {
    const person = await without.person();
    const draft = await ok(person.post('/candidacies', APPLICATION));

    expect((await ok(person.get('/movement'))).takes_certificates).toBe(false);
    expect((await attach(person, draft, 'certificate')).body.code).toBe(
      'certificate_not_taken',
    );
  });

  test('one attached earlier shows only to its owner', async () => {
    const owner = await newMember(without);
    const colleague = await without.person({ roles: ['reviewer'] });
    const candidacy = await submitApplication(owner);
    const [{ id, file_path }] = candidacy.attachments;
    await without.query`update attachments set kind = 'certificate' where id = ${id}`;

    expect((await ok(read(colleague, candidacy))).attachments).toMatchObject([
      { kind: 'cv' },
    ]);
    expect((await colleague.get(file_path)).status).toBe(404);
    await ok(owner.get(file_path));
  });
});
