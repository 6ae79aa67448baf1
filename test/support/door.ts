import { HOUR } from '@arengo/contract/time';
import { createPerson } from '@arengo/dev/stack/createPerson';
import { events } from '@arengo/server/events/tables';
import { currentYear } from '@arengo/server/membership/isMember';
import { memberships } from '@arengo/server/membership/tables';
import { newQrToken } from '@arengo/server/platform/tokens';
import { tickets } from '@arengo/server/tickets/tables';
import { randomInt, randomUUID } from 'node:crypto';
import { ok } from './client';
import type { TestStack } from './stack';

export const scanOf = ({ qr_token }, fields = {}) => ({
  scan_id: randomUUID(),
  qr_token,
  ...fields,
});

/** An event that starts in an hour, with Marco and Sara at its doors. */
export async function openDoors(stack: TestStack, fields = {}) {
  const { db } = stack.context;
  const [event] = await db
    .insert(events)
    .values({
      title: 'Town meeting',
      type: 'local_meeting',
      venue: 'Sala Grande',
      city: 'Torino',
      region: 'Piemonte',
      starts_at: new Date(stack.fromNow(HOUR)),
      ends_at: new Date(stack.fromNow(3 * HOUR)),
      ...fields,
    })
    .returning();
  const path = `/events/${event.id}`;

  async function volunteer(first_name: string, last_name: string) {
    const person = await stack.person({
      roles: ['staff'],
      first_name,
      last_name,
    });
    return {
      ...person,
      send: (scan) => ok(person.post(`${path}/checkins`, scan)),
      scan: (code, more?) =>
        ok(person.post(`${path}/checkins`, scanOf(code, more))),
      sync: async (...scans) =>
        (await ok(person.post(`${path}/checkins/batch`, { scans }))).answers,
      conflicts: async () => (await ok(person.get(`${path}/conflicts`))).items,
      list: (query = {}) =>
        ok(person.get(`${path}/door-list?${new URLSearchParams(query)}`)),
    };
  }

  const countSeats = () => stack.query`
    update events set seats_taken = (select count(*) from tickets
      where event_id = events.id and status in ('pending_payment', 'valid', 'checked_in'))
    where id = ${event.id}`;

  return {
    event,
    path,
    volunteer,
    marco: await volunteer('Marco', 'Rinaldi'),
    sara: await volunteer('Sara', 'Mancuso'),

    /** A valid ticket, of a new person unless `user_id` is given. */
    async ticket({
      first_name = 'Giulia',
      last_name = 'Ferraro',
      ...more
    }: Record<string, string> = {}) {
      const user_id =
        more.user_id ??
        (await createPerson(stack.context, { first_name, last_name })).id;
      const [ticket] = await db
        .insert(tickets)
        .values({
          event_id: event.id,
          status: 'valid',
          qr_token: newQrToken('ticket'),
          ...more,
          user_id,
        })
        .returning();
      await countSeats();
      return ticket;
    },

    async card(user_id: string, more = {}) {
      const [card] = await db
        .insert(memberships)
        .values({
          user_id,
          year: currentYear(stack.context),
          card_number: String(randomInt(1e9, 1e10)),
          status: 'active',
          qr_token: newQrToken('card'),
          fee_cents: 2000,
          ...more,
        })
        .returning();
      return card;
    },

    /** This many members with a valid ticket each. Gives the tickets. */
    async crowd(size: number) {
      const issued = await stack.query`
        with people as (
          insert into users (username, first_name, last_name, privacy_consent_at, created_at)
          select left(md5(random()::text), 20),
            (array['Chiara', 'Davide', 'Francesca', 'Matteo', 'Niccolò'])[1 + n % 5],
            initcap(translate(left(md5(n::text), 9), '0123456789', 'ilmnoprstu')), now(), now()
          from generate_series(1, ${size}::int) n returning id, seq
        ), cards as (
          insert into memberships (user_id, year, card_number, status, qr_token, fee_cents)
          select id, ${currentYear(stack.context)}, seq, 'active', 'ARC' || upper(md5(id || 'card')), 2000 from people
        )
        insert into tickets (event_id, user_id, status, qr_token)
        select ${event.id}, id, 'valid', 'ART' || upper(md5(id || 'ticket')) from people
        returning id, qr_token`;
      await countSeats();
      return issued;
    },

    stored: async ({ id }) =>
      (await stack.query`select * from tickets where id = ${id}`)[0],
  };
}
