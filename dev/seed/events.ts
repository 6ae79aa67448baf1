import { HOUR, after, instantOf, wallClock } from '@arengo/contract/time';
import { events, type EventRow } from '@arengo/server/events/tables';
import type { Context } from '@arengo/server/platform/context';
import { found } from '@arengo/server/platform/refusal';

interface DemoEvent extends Omit<
  typeof events.$inferInsert,
  'starts_at' | 'ends_at'
> {
  when: [daysFromToday: number, time: string, hours: number];
}

const EVENTS = {
  assembly: {
    when: [1, '18:30', 2],
    title: 'Neighbourhood assembly',
    type: 'local_meeting',
    venue: 'Casa del Quartiere',
    city: 'Torino',
    region: 'Piemonte',
    capacity: 180,
    description:
      'What should happen to the old tram depot? We hear three proposals, argue, and vote. Anyone who lives or works nearby may speak.\n\nThere is a corner for children, and soup afterwards.',
  },
  march: {
    when: [3, '15:00', 3],
    title: 'March for clean air',
    type: 'demonstration',
    venue: 'Piazza della Scala',
    city: 'Milano',
    region: 'Lombardia',
    description:
      'Three kilometres at a pushchair’s pace, ending in the park. Bring a white sheet from your balcony: the greyer it has become, the better.',
  },
  workshop: {
    when: [5, '19:00', 2],
    title: 'How to read a council budget',
    type: 'initiative',
    venue: 'Biblioteca Berio',
    city: 'Genova',
    region: 'Liguria',
    capacity: 20,
    description:
      'An accountant takes a small group through this year’s budget, line by line. No experience is needed.',
  },
  congress: {
    when: [12, '10:00', 8],
    title: 'National congress: a programme for the cities',
    type: 'congress',
    venue: 'Palazzo dei Congressi',
    city: 'Bologna',
    region: 'Emilia-Romagna',
    capacity: 120,
    price_cents: 1000,
    members_only: true,
    description:
      'Members from all regions amend the programme for the coming elections and vote on it, chapter by chapter.\n\nRegistration starts at 9:00 and the ticket includes lunch. The hall has no steps, and the debates are interpreted in sign language.',
  },
  dinner: {
    when: [17, '20:00', 3],
    title: 'Supporters’ dinner in Asti',
    type: 'initiative',
    venue: 'Circolo del Borgo',
    city: 'Asti',
    region: 'Piemonte',
    capacity: 60,
    price_cents: 2500,
    description:
      'Three courses cooked by the local group, with a vegetarian choice. Whatever is left after the shopping pays the group’s rent.',
  },
  rally: {
    when: [26, '17:00', 2],
    title: 'Homes, not empty rooms',
    type: 'rally',
    venue: 'Piazza Dante',
    city: 'Napoli',
    region: 'Campania',
    description:
      'Tenants, students and councillors present our plan for unused public buildings. Music until dusk.',
  },
  openDay: {
    when: [38, '10:30', 4],
    title: 'Open day at the Lecce group',
    type: 'local_meeting',
    venue: 'Officine Cantelmo',
    city: 'Lecce',
    region: 'Puglia',
    capacity: 90,
    description:
      'Meet the new group over coffee, and tell us what the town needs first.',
  },
  abroad: {
    when: [47, '18:00', 2],
    title: 'Voting from abroad: questions and answers',
    type: 'local_meeting',
    venue: 'Maison des Associations',
    city: 'Bruxelles',
    region: 'Estero',
    capacity: 50,
    description:
      'How to register, when the envelope should arrive, and what to do if it does not.',
  },
  past: {
    when: [-20, '18:00', 2],
    title: 'Sunday libraries: handing in the petition',
    type: 'initiative',
    venue: 'Palazzo Civico',
    city: 'Torino',
    region: 'Piemonte',
    capacity: 100,
    description:
      'We carry the boxes of signatures up the town hall steps together.',
  },
} satisfies Record<string, DemoEvent>;

export type DemoEvents = Record<keyof typeof EVENTS, EventRow>;

export async function seedEvents({
  db,
  clock,
  settings,
}: Context): Promise<DemoEvents> {
  const today = wallClock(clock.now(), settings.TIME_ZONE);
  const seeded = [];
  for (const [key, { when, ...fields }] of Object.entries<DemoEvent>(EVENTS)) {
    const [days, time, hours] = when;
    const starts_at = instantOf(
      `${today.add(days, 'day').format('YYYY-MM-DD')}T${time}`,
      settings.TIME_ZONE,
    );
    seeded.push([
      key,
      found(
        await db
          .insert(events)
          .values({
            ...fields,
            starts_at,
            ends_at: after(starts_at, hours * HOUR),
          })
          .returning(),
      ),
    ]);
  }
  return Object.fromEntries(seeded);
}
