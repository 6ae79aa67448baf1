import { DAY, after } from '@arengo/contract/time';
import { expect, test } from 'vitest';
import { clientFor, ok } from '../support/client';
import { addCrowd } from '../support/crowd';
import { book, eventFields } from '../support/events';
import { onPostgres } from '../support/stack';
import { deploy } from './deployment';

test.runIf(onPostgres)(
  'a server killed before the gateway answers leaves one inbox entry, and its push is repeated under the same collapse id',
  async () => {
    const { url, db, query, standIns, recover, killAndRestart } =
      await deploy();
    const { push } = standIns;
    await addCrowd(db, 1);
    await query`update users set roles = '{editor}'`;
    const person = clientFor(url, 'crowd_1');

    push.faults = { beforeAnswer: () => new Promise(() => {}) };
    const fields = { starts_at: after(Date.now(), 30 * DAY), announce: true };
    await book(
      person,
      await ok(person.post('/admin/events', eventFields(undefined, fields))),
    );
    await expect.poll(() => push.received).toHaveLength(2);
    push.faults = {};
    await recover();
    await killAndRestart();

    const { items } = await ok(person.get('/me/notifications'));
    expect(items.map(({ kind }) => kind).sort()).toEqual([
      'event_new',
      'ticket_booked',
    ]);
    expect(push.received.map(({ collapse_id }) => collapse_id).sort()).toEqual(
      items.flatMap(({ id }) => [id, id]).sort(),
    );
  },
);
