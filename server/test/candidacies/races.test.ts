import {
  attach,
  draftWithDocuments,
  newMember,
  submitApplication,
} from '@arengo/test/candidacies';
import { phoneOf } from '@arengo/test/phone';
import { clientFor, ok, onPostgres, stackForSuite } from '@arengo/test/vitest';
import { readdir } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';

const ROUNDS = 8;

describe.runIf(onPostgres)('through two servers at once', () => {
  const stack = stackForSuite();
  let urls;
  beforeAll(async () => {
    urls = [stack.url, (await stack.startSecondServer()).url];
  });
  const through = (index, person) => clientFor(urls[index % 2], person.token);

  test('twenty uploads leave five attachments and five files', async () => {
    const person = await stack.person();
    const drafts = [];
    for (let round = 0; round < 4; round += 1) {
      const draft = await ok(person.post('/candidacies'));
      drafts.push(draft);

      const answers = await Promise.all(
        Array.from({ length: 20 }, (_, index) =>
          attach(through(index, person), draft, 'cv'),
        ),
      );

      expect(answers.map(({ body }) => body.code).filter(Boolean)).toEqual(
        Array(15).fill('too_many_files'),
      );
      expect(await readdir(stack.context.settings.FILES_DIR)).toHaveLength(
        5 * drafts.length,
      );
    }
  });

  test('of two reviewers one decides, and the other is told', async () => {
    const member = await newMember(stack);
    const phone = await phoneOf(stack, member);
    const reviewers = [
      await stack.person({ roles: ['reviewer'] }),
      await stack.person({ roles: ['reviewer'] }),
    ];
    for (let round = 0; round < ROUNDS; round += 1) {
      const { id, version } = await submitApplication(member);

      const answers = await Promise.all(
        ['accepted', 'rejected'].map((status, index) =>
          through(index, reviewers[index]).post(`/candidacies/${id}/review`, {
            status,
            note: status,
            version,
          }),
        ),
      );

      const [first, second] = answers.toSorted((a, b) => a.status - b.status);
      expect(second.body.code).toBe('candidacy_changed');
      expect(await ok(member.get(`/candidacies/${id}`))).toMatchObject({
        status: first.body.status,
        reviewer_note: first.body.status,
        timeline: { length: 3 },
      });
    }
    await expect
      .poll(() => phone.inbox('candidacy_status'))
      .toHaveLength(2 * ROUNDS);
  });

  test('an application is never submitted while its ID is being removed', async () => {
    const member = await newMember(stack);
    for (let round = 0; round < ROUNDS; round += 1) {
      const { id, attachments } = await draftWithDocuments(member);

      const answers = await Promise.all([
        through(round, member).post(`/candidacies/${id}/submit`),
        through(round + 1, member).delete(attachments[0].file_path),
      ]);

      expect([
        [200, 409],
        [400, 200],
      ]).toContainEqual(answers.map(({ status }) => status));
    }
  });

  test('a withdrawal and an acceptance can’t both stand', async () => {
    const member = await newMember(stack);
    const reviewer = await stack.person({ roles: ['reviewer'] });
    for (let round = 0; round < ROUNDS; round += 1) {
      const path = `/candidacies/${(await submitApplication(member)).id}`;

      const answers = await Promise.all([
        through(round, member).post(`${path}/withdraw`),
        through(round + 1, reviewer).post(`${path}/review`, {
          status: 'accepted',
        }),
      ]);

      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    }
  });
});
