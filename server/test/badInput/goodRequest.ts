import { DAY, HOUR, after } from '@arengo/contract/time';
import { MEMBER_DETAILS } from '@arengo/test/payments';
import { randomUUID } from 'node:crypto';
import { withoutChoices } from './badValues';

/** For fields whose rule the OpenAPI page does not spell out. */
const BY_NAME = {
  ...MEMBER_DETAILS,
  code: '123456',
  year: new Date().getUTCFullYear(),
  since: '1',
  motivation: 'I know this town. '.repeat(10),
  ends_at: after(Date.now(), 9 * DAY + HOUR).toISOString(),
  cursor: undefined,
  version: undefined,
  messages_seen: undefined,
  ticket_id: undefined,
  picture_id: undefined,
};

/** A value that the schema takes, so that one bad field is all that stands between a request and its handler. */
export function goodValue(declared, name = '') {
  if (name in BY_NAME) return BY_NAME[name];
  const schema = withoutChoices(declared);
  if (schema.enum) return schema.enum[0];
  const make = {
    uuid: randomUUID,
    email: () => 'someone@arengo.test',
    'date-time': () => after(Date.now(), 9 * DAY).toISOString(),
    string: () => 'word'.padEnd(schema.minLength ?? 0, 's'),
    integer: () => Math.max(schema.minimum ?? 1, 1),
    number: () => 1,
    boolean: () => true,
    array: () => [goodValue(schema.items)],
    object: () =>
      Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([field, inner]) => [
          field,
          goodValue(inner, field),
        ]),
      ),
  };
  return make[schema.format ?? schema.type]();
}

/** By the word before an id in a path, where that is not its table's name. */
const RECORDS = {
  events: "events where status = 'published' and starts_at > now()",
  candidacies: "candidacies where status = 'draft'",
  people: 'users',
  blocks: 'users',
  suspensions: 'users',
  threads: 'posts where thread_id is null',
  replies: 'posts where thread_id is not null',
  news: 'news_posts',
  pictures: 'news_pictures',
  support: 'support_tickets',
  notifications: 'notices',
  'event-sendings': "event_sendings where kind = 'event_cancelled'",
};

/** The id of a record that exists, and is the caller's if they have one. */
export async function goodId(
  stack,
  path: string,
  name: string,
  callerId: string,
) {
  const word = path
    .replace('support/tickets', 'support')
    .split(`/{${name}}`)[0]
    .split('/')
    .at(-1);
  const { rows } = await stack.context.db.execute(
    `select id from (select * from ${RECORDS[word] ?? word}) record order by record::text like '%${callerId}%' desc limit 1`,
  );
  return rows[0]?.id ?? randomUUID();
}
