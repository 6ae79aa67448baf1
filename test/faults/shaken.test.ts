import { onPostgres } from '@arengo/test/vitest';
import fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { addCrowd } from '../support/crowd';
import { deploy } from './deployment';
import { createTraffic } from './traffic';

// `npm run test:faults` is the long form. FAULT_SEED picks other errands and moments.
const KILLS = import.meta.env.MODE === 'faults' ? 50 : 5;
const SEED = Number(process.env.FAULT_SEED ?? 1);
const PEOPLE = 5000;
const AT_ONCE = 6;

const never = () => new Promise(() => {});

async function shake(deployment, traffic) {
  const { mail, payments, push } = deployment.standIns;
  const stalls = [
    (on) => (mail.stalls = on),
    (on) => (push.faults = on ? { beforeAnswer: never } : {}),
    (on) =>
      (payments.faults = on
        ? { create: 'stall', read: 'stall', cancel: 'stall', refund: 'stall' }
        : {}),
  ];
  const lifetimes = fc.sample(fc.noBias(fc.integer({ min: 50, max: 700 })), {
    seed: SEED,
    numRuns: KILLS,
  });

  for (const [round, lifetime] of lifetimes.entries()) {
    const stall = stalls[round % 5];
    stall?.(true);
    await traffic.publish();
    // Booking and the door go on whichever service is stalled.
    await traffic.run('attend', `crowd_${PEOPLE - round}`);
    await sleep(lifetime);
    if (round % 5 === 3) {
      await deployment.crashPostgres();
      // The same process has to find the database again.
      await traffic.publish();
    }
    await deployment.killAndRestart();
    stall?.(false);
  }
}

test.runIf(onPostgres)(
  `${KILLS} kills, crashes of PostgreSQL and stalled services lose nothing`,
  { timeout: 240_000 + KILLS * 20_000 },
  async () => {
    const deployment = await deploy();
    const { query, standIns } = deployment;
    await addCrowd(deployment.db, PEOPLE);
    await query`update users set roles = '{supporter,staff,editor}' where username = 'crowd_1'`;
    const traffic = createTraffic(deployment.url, 'crowd_1');
    const { told } = traffic;
    await traffic.publish();

    let errands = fc.sample(fc.noBias(fc.constantFrom(...traffic.errands)), {
      seed: SEED,
      numRuns: PEOPLE - KILLS - 1,
    });
    const keepComing = async () => {
      while (errands.length > 0) {
        const token = `crowd_${errands.length + 1}`;
        await traffic.run(errands.pop(), token);
        await sleep(20);
      }
    };
    await Promise.all([
      ...Array.from({ length: AT_ONCE }, keepComing),
      shake(deployment, traffic).finally(() => (errands = [])),
    ]);
    await deployment.recover();

    expect(
      await query`
        select id from events
        where seats_taken > capacity
          or seats_taken <> (select count(*) from tickets where event_id = events.id and status in ('valid', 'checked_in'))`,
      'events whose seats differ from their live tickets',
    ).toEqual([]);

    const tickets = await query`select id, status from tickets`;
    expect(new Map(tickets.map(({ id, status }) => [id, status]))).toEqual(
      told.tickets,
    );
    expect(new Set(told.tickets.values())).toEqual(
      new Set(['valid', 'checked_in', 'cancelled', 'refunded']),
    );
    const members =
      await query`select id from memberships where status = 'active'`;
    expect(members.map(({ id }) => id).sort()).toEqual(told.members.sort());

    const atTheBank = (status) =>
      standIns.payments.ledger
        .all()
        .filter((entry) => entry.status === status)
        .map(({ id }) => id)
        .sort();
    const ids = (rows) => rows.map(({ id }) => id).sort();
    expect(
      ids(
        await query`
        select distinct on (ref_id) id from payments where status = 'succeeded' and ref_id in (
          select id from tickets where status = 'valid' union all select id from memberships where status = 'active')`,
      ),
      'payments that bought a ticket or a membership',
    ).toEqual(atTheBank('paid'));
    expect(
      ids(await query`select id from payments where status = 'refunded'`),
    ).toEqual(atTheBank('refunded'));

    const owedMail = await query`
      select email, 'calendar' as about from tickets join users on users.id = user_id where status = 'valid'
      union all select email, provider_ref from payments join users on users.id = user_id where paid_at is not null`;
    expect(
      owedMail.filter(
        ({ email, about }) =>
          !standIns.mail.received.some(
            (mail) => mail.to === email && JSON.stringify(mail).includes(about),
          ),
      ),
      'tickets and receipts that were never mailed',
    ).toEqual([]);

    const announcements = standIns.push.received.filter(
      ({ data }) => data.kind === 'event_new',
    );
    for (const eventId of told.events) {
      const pushes = announcements.filter(
        ({ data }) => data.event_id === eventId,
      );
      expect(new Set(pushes.map(({ token }) => token)).size).toBe(PEOPLE);
      expect(new Set(pushes.map(({ collapse_id }) => collapse_id)).size).toBe(
        1,
      );
    }
  },
);
