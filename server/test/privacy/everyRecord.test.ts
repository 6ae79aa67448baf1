import { readdir } from 'node:fs/promises';
import { DAY } from '@arengo/contract/time';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { busyPerson, dealWith, shutOut } from './busyPerson';
import { allColumns, allTables, linksToPeople, SHORT_LIVED } from './schema';

const LIA = {
  first_name: 'Lia',
  last_name: 'Quaglia',
  phone: '+393001110001',
  tax_code: 'ZZZTST57C54H501Y',
};
const UGO = {
  first_name: 'Ugo',
  last_name: 'Zanzotto',
  phone: '+393002220002',
  tax_code: 'ZZZTST57C54H50MQ',
};

const stack = stackForSuite({ now: '2031-02-03T10:00:00+01:00' });
const exportOf = (person) => ok(person.get('/me/export'));
const storedFiles = () => readdir(stack.context.settings.FILES_DIR);
let lia, ugo;

async function tablesThatHold(text: string) {
  const holding = [];
  for (const table of await allTables(stack)) {
    const rows =
      await stack.query`select from ${sql.identifier(table)} t where strpos(t::text, ${text}) > 0`;
    if (rows.length > 0) holding.push(table);
  }
  return holding.sort();
}

beforeAll(async () => {
  [lia, ugo] = [await busyPerson(stack, LIA), await busyPerson(stack, UGO)];
  for (const act of [dealWith, shutOut]) {
    await act(lia, ugo);
    await act(ugo, lia);
    await stack.catchUp();
    await ok(lia.post('/me/notifications/read'));
  }
});

test('the person in these tests is behind every key to a person', async () => {
  for (const link of await linksToPeople(stack)) {
    if (!link.direct) continue;
    const [table, column] = [link.table, link.column].map(sql.identifier);
    expect(
      await stack.query`select from ${table} where ${column} = ${lia.user.id}`,
      link.name,
    ).not.toEqual([]);
  }
});

describe('the export', () => {
  test('holds the person’s own records in every section', async () => {
    const file = await exportOf(lia);
    expect(Object.keys(file).filter((name) => file[name].length === 0)).toEqual(
      [],
    );
    expect(file).toMatchObject({
      user: await ok(lia.get('/me')),
      memberships: [{ year: 2031, card_number: lia.card.card_number }],
      payments: [2000, 1000, 500].map((amount_cents) => ({ amount_cents })),
      tickets: [
        {
          status: 'checked_in',
          event_title: 'Town meeting',
          event_starts_at: lia.ticket.event.starts_at,
        },
        { status: 'pending_payment' },
      ],
      threads: [{ body: 'Thread by Quaglia', has_picture: true }],
      replies: [{ body: 'Reply by Quaglia' }],
      reports: [{ reason: 'Reason by Quaglia' }],
      candidacies: [{ bio: 'Life of Quaglia', reviewer_note: 'Add the back.' }],
      attachments: [{ kind: 'id_document' }, { kind: 'cv' }],
      support_messages: [
        { body: 'Question by Quaglia' },
        { body: 'It is mended.' },
      ],
      audit_entries: [{ action: 'person_corrected' }],
    });
    expect(file.notifications).toContainEqual(
      expect.objectContaining({
        body: expect.stringContaining('Town meeting'),
      }),
    );
  });

  test('holds nothing about the person who scanned, answered, reported, reviewed and blocked them', async () => {
    const text = JSON.stringify(await exportOf(lia));
    const { user, ticket, candidacy, request } = ugo;
    for (const trace of [
      ...Object.values(UGO),
      user.username,
      ...[user, ticket, candidacy, request].map(({ id }) => id),
    ])
      expect(text).not.toContain(trace);
  });

  test('holds no token, hash, checkout address or stored file’s name', async () => {
    const text = JSON.stringify(await exportOf(lia));
    const secrets = [];
    for (const { table, column } of await allColumns(stack)) {
      if (!/token|hash|checkout_url|stored_name|image_path/.test(column))
        continue;
      const rows =
        await stack.query`select ${sql.identifier(column)} as value from ${sql.identifier(table)}`;
      secrets.push(...rows.flatMap(({ value }) => value ?? []));
    }
    expect(secrets).toContain(lia.ticket.qr_token);
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });
});

describe('deletion', () => {
  let before;
  beforeAll(async () => {
    before = { files: await storedFiles(), ugo: await exportOf(ugo) };
    await ok(lia.delete('/me'));
    await stack.catchUp();
  });

  test('removes the person’s files, and gives Apple’s token back', async () => {
    expect([before.files.length, (await storedFiles()).length]).toEqual([6, 3]);
    expect([...stack.standIns.apple.revokedSubjects]).toEqual([lia.appleId]);
    await ok(ugo.get(`/threads/${ugo.thread.id}/picture`));
  });

  test('leaves their posts with no author and no picture', async () => {
    const nobody = { author_id: null, author_name: null };
    expect(await ok(ugo.get(`/threads/${lia.thread.id}`))).toMatchObject({
      ...nobody,
      body: 'Thread by Quaglia',
      image_path: null,
      reply_count: 1,
    });
    expect(
      (await ok(ugo.get(`/threads/${ugo.thread.id}/replies`))).items,
    ).toMatchObject([{ ...nobody, body: 'Reply by Quaglia' }]);
  });

  test('takes nothing from anyone else but their block and their review of the person', async () => {
    expect(await exportOf(ugo)).toEqual({
      ...before.ugo,
      exported_at: expect.any(String),
      blocks: [],
      reviews_made: [],
    });
  });

  test('leaves only the payer on payments and the words of posts and reports, once a day has passed', async () => {
    for (const trace of [lia.user.id, LIA.phone, lia.appleId])
      expect(await tablesThatHold(trace)).toEqual([]);
    expect(await tablesThatHold(LIA.tax_code)).toEqual(['payments']);
    expect(await tablesThatHold(LIA.last_name)).toEqual([
      'payments',
      'posts',
      'reports',
    ]);

    await stack.advance(DAY);
    expect(await tablesThatHold(lia.username)).toEqual([]);
    const inUse = await tablesThatHold('(');
    expect(SHORT_LIVED.filter((table) => inUse.includes(table))).toEqual([]);
  });
});
