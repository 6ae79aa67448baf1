import { randomUUID } from 'node:crypto';
import { ownRecords } from '@arengo/server/privacy/ownRecords';
import { stackForSuite } from '@arengo/test/vitest';
import { beforeAll, expect, test } from 'vitest';
import { allColumns, allTables, linksToPeople, SHORT_LIVED } from './schema';

const ABOUT_NOBODY = [
  'apple_nonces',
  'broadcast_ranges',
  'broadcasts',
  'documents',
  'event_sendings',
  'events',
  'membership_fees',
  'movement',
  'news_pictures',
  'news_posts',
  'removed_tickets',
  'renewal_rounds',
];

const NOT_EXPORTED = {
  'blocks.blocked_id': 'it is the other person’s choice',
  'holder_changes.user_id': 'it holds only a transaction’s number',
  'mailed_codes.user_id': 'a code is a secret',
  'posts.thread_id': 'replies belong to their own authors',
  'reports.target_id': 'a report belongs to whoever made it',
  'scans.earlier_by': 'the earlier scan is among those that they made',
  'tickets.checked_in_by': 'that scan is among those that they made',
  'device_tokens.session_id': 'the phone is exported by its person',
  'told_changes.ticket_id': 'the notice that told them is exported',
};

const NAMES_SOMEONE =
  /email|phone|tax_code|username|(first|last|full|payer|author)_name|(user|person|author|actor)_id|_by$/;

const stack = stackForSuite();
const names = (columns) => columns.map(({ name }) => name).sort();
let links;
beforeAll(async () => void (links = await linksToPeople(stack)));

test('a table with no key to a person is known to be short-lived or about nobody', async () => {
  const linked = ['users', ...links.map(({ table }) => table)];
  const unlinked = (await allTables(stack)).filter(
    (table) => !linked.includes(table),
  );
  expect(unlinked.sort()).toEqual([...ABOUT_NOBODY, ...SHORT_LIVED].sort());
});

test('only a payment names a person for long without a key that deletion follows', async () => {
  const loose = (await allColumns(stack)).filter(
    ({ table, column, name }) =>
      NAMES_SOMEONE.test(column) &&
      !['users', 'movement', ...SHORT_LIVED].includes(table) &&
      !names(links).includes(name),
  );
  expect(names(loose)).toEqual([
    'payments.payer_name',
    'payments.payer_tax_code',
  ]);
});

test('the export follows every key to a person, or there is a reason not to', () => {
  const conditions = Object.values(ownRecords(stack.context.db, randomUUID()))
    .map((query) => query.toSQL().sql.replaceAll('"', ''))
    .join();
  const unfollowed = links.filter(
    ({ name }) => !new RegExp(`\\b${name} (= \\$|in \\()`).test(conditions),
  );
  expect(names(unfollowed)).toEqual(Object.keys(NOT_EXPORTED).sort());
});

test('every key to a person yields to a deletion, which finds its rows by an index', () => {
  expect(names(links)).toContain('attachments.candidacy_id');
  expect(
    names(links.filter(({ yields, indexed }) => !yields || !indexed)),
  ).toEqual([]);
});
