import { phoneOf } from '@arengo/test/phone';
import { ok, stackForSuite } from '@arengo/test/vitest';
import { DAY, after, dayOf, instantOf } from '@arengo/contract/time';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach } from 'vitest';
import { countDeliveries } from '../../src/notifications/deliveries';
import { defineBroadcast, defineNotice } from '../../src/notifications/kinds';
import { broadcast, notify } from '../../src/notifications/notify';

/** The facts that these kinds read, by subject. A test changes them in place. */
const subjects = new Map();

const greeting = (language) => (language === 'it' ? 'Ciao' : 'Hello');

const personal = {
  topic: 'news',
  async compose(context, batch) {
    await subjects.get(batch[0].subjectId).whileComposing?.(context, batch);
    return batch.map(({ subjectId, language }) => {
      const subject = subjects.get(subjectId);
      return subject.untrue
        ? undefined
        : { title: greeting(language), ...subject };
    });
  },
  stillTrue: async (_context, batch) =>
    batch.map(({ subjectId }) => !subjects.get(subjectId).untrue),
};

export const kinds = {
  plain: defineNotice({ ...personal, name: 'plain' }),
  other: defineNotice({ ...personal, name: 'other' }),
  merging: defineNotice({ ...personal, name: 'merging', repeats: 'once_sent' }),
  busy: defineNotice({ ...personal, name: 'busy', repeats: 'once_read' }),
  mailed: defineNotice({
    ...personal,
    name: 'mailed',
    mail: async (_context, { title, body }) => ({
      subject: title,
      heading: title,
      blocks: [body],
      attachments: [{ filename: 'note.txt', content: body }],
    }),
  }),
};

const toAll = defineBroadcast({
  name: 'to_all',
  topic: 'news',
  async compose(_context, subjectId) {
    const subject = subjects.get(subjectId);
    if (subject.untrue) return undefined;
    return {
      ...subject,
      word: ({ language }) => ({
        title: greeting(language),
        body: subject.body,
      }),
    };
  },
});

/** A promise that a test settles when it chooses. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

/** A stack on which each test starts at noon of a new day, with nobody registered. */
export function senderForSuite(settings?) {
  const stack = stackForSuite({ now: '2027-03-01T11:00:00Z', settings });
  const atTime = (time: string, days = 0) =>
    instantOf(
      `${dayOf(after(stack.clock.now(), days * DAY), 'Europe/Rome')}T${time}`,
      'Europe/Rome',
    );

  beforeEach(async () => {
    stack.standIns.push.faults = {};
    stack.standIns.mail.refuseWith = undefined;
    await stack.catchUp();
    await stack.query`delete from broadcasts`;
    await stack.query`delete from users`;
    await stack.query`alter table users alter seq restart`;
    await stack.moveClock(atTime('12:00', 1));
    stack.standIns.push.reset();
  });

  function newSubject(facts) {
    const subject = { id: randomUUID(), body: 'Some text', ...facts };
    subjects.set(subject.id, subject);
    return subject;
  }

  const add = (
    people,
    subject,
    { kind = kinds.plain, context = stack.context, ...fields } = {},
  ) =>
    notify(context, kind, {
      from:
        people === 'everyone'
          ? sql`users`
          : sql`users where id in ${people.map(({ user }) => user.id)}`,
      userId: sql`users.id`,
      subjectId: subject.id,
      sendingId: subject.id,
      ...fields,
    });

  return {
    stack,
    atTime,
    newSubject,
    add,

    async personWithPhone({ platform = 'android', ...profile } = {}) {
      const person = await stack.person();
      await ok(person.patch('/me', profile));
      return { ...person, phone: await phoneOf(stack, person, platform) };
    },

    /** Each has one phone, whose token is their username. */
    crowd: (size: number, platform = 'android') => stack.query`
      with people as (
        insert into users (username, first_name, last_name, privacy_consent_at, created_at)
        select 'crowd_' || n, 'A', 'B', '2020-01-01', '2020-01-01' from generate_series(1, ${size}::int) n
        returning id, seq, username
      ), signed_in as (
        insert into sessions (id, user_id, token_hash, opens_office, renews_with_use, created_at, expires_at)
        select id, id, username, false, true, '2020-01-01', '2099-01-01' from people
      )
      insert into device_tokens (token, platform, user_id, user_seq, session_id)
      select username, ${platform}, id, seq, id from people`,

    async tell(people, facts = {}, fields = {}) {
      const subject = newSubject(facts);
      await add(people, subject, fields);
      return subject;
    },

    async announce(facts = {}, fields = {}) {
      const subject = facts.id ? facts : newSubject(facts);
      await broadcast(stack.context, toAll, {
        subjectId: subject.id,
        sendingId: subject.id,
        ...fields,
      });
      return subject;
    },

    /** The counts that are not zero. */
    async countsOf({ id }, { catchUp = true } = {}) {
      if (catchUp) await stack.catchUp();
      const [{ counts }] = await countDeliveries(stack.context.db, [{ id }]);
      return Object.fromEntries(
        Object.entries(counts).filter(([, count]) => count),
      );
    },
  };
}
