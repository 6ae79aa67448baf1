import { DAY, after } from '@arengo/contract/time';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientFor } from '../support/client';
import { eventFields } from '../support/events';
import { MEMBER_DETAILS } from '../support/payments';

const SEATS = 25;

class Refused extends Error {}

/**
 * People who book, pay, cancel and come to the door. Like the app, they repeat
 * a call until it is answered. `told` keeps what the server acknowledged.
 */
export function createTraffic(url: string, teamToken: string) {
  const told = { events: [], tickets: new Map(), members: [] };
  const current = {};

  function callerWith(token: string) {
    return async (path: string, body?) => {
      const headers = { 'idempotency-key': randomUUID() };
      for (let tries = 0; tries < 600; tries++) {
        const reply = await clientFor(url, token)
          .post(path, body, headers)
          .catch(() => undefined);
        if (reply?.status === 200) return reply.body;
        if (reply?.status < 500) throw new Refused(reply.body.code);
        await sleep(200);
      }
      throw new Error(`${path} was never answered.`);
    };
  }
  const team = callerWith(teamToken);

  async function pay(person, purpose: string, { id }, outcome: string) {
    const { checkout_url } = await person('/payments', {
      purpose,
      ref_id: id,
      provider: 'card',
    });
    await fetch(`${checkout_url}/${outcome}`, {
      method: 'POST',
      redirect: 'manual',
    });
  }
  async function book(person, kind: 'free' | 'paid', outcome = 'succeeded') {
    const ticket = await person(`/events/${current[kind].id}/tickets`);
    if (kind === 'paid') await pay(person, 'ticket', ticket, outcome);
    told.tickets.set(ticket.id, outcome === 'failed' ? 'cancelled' : 'valid');
    return ticket;
  }
  async function cancel(person, ticket) {
    await person(`/tickets/${ticket.id}/cancel`);
    told.tickets.set(ticket.id, ticket.price_cents ? 'refunded' : 'cancelled');
  }

  const errands = {
    async attend(person) {
      const { id, event_id, qr_token } = await book(person, 'free');
      const { result } = await team(`/events/${event_id}/checkins`, {
        scan_id: randomUUID(),
        qr_token,
      });
      told.tickets.set(id, result === 'admitted' ? 'checked_in' : result);
    },
    buy: (person) => book(person, 'paid'),
    buyWithNoWebhook: (person) => book(person, 'paid', 'succeeded?quietly'),
    getDeclined: (person) => book(person, 'paid', 'failed'),
    bookAndCancel: async (person) => cancel(person, await book(person, 'free')),
    buyAndCancel: async (person) => cancel(person, await book(person, 'paid')),
    async join(person) {
      const membership = await person('/me/memberships', MEMBER_DETAILS);
      await pay(person, 'membership', membership, 'succeeded');
      told.members.push(membership.id);
    },
  };

  return {
    told,
    errands: Object.keys(errands),
    /** Two small events, which people turn to from now on. The free one is announced to everybody. */
    async publish() {
      for (const [kind, price_cents] of Object.entries({
        free: 0,
        paid: 700,
      })) {
        current[kind] = await team(
          '/admin/events',
          eventFields(undefined, {
            starts_at: after(Date.now(), 30 * DAY),
            capacity: SEATS,
            price_cents,
            announce: kind === 'free',
          }),
        );
      }
      told.events.push(current['free'].id);
    },
    run: (errand: string, token: string) =>
      errands[errand](callerWith(token)).catch((thrown) => {
        if (thrown.message !== 'event_full') throw thrown;
      }),
  };
}
