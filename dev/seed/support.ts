import type { SupportStatus, SupportTopic } from '@arengo/contract/support';
import { HOUR, after } from '@arengo/contract/time';
import type { Context } from '@arengo/server/platform/context';
import { supportMessages, supportTickets } from '@arengo/server/support/tables';
import { randomUUID } from 'node:crypto';
import type { Demo } from '.';

/** The person and the team write in turn, an hour apart. */
const TICKETS: [
  hoursAgo: number,
  SupportTopic,
  SupportStatus,
  ...messages: string[],
][] = [
  [
    5,
    'events',
    'answered',
    'My father uses a wheelchair and would like to come to the congress with me. Is the hall step-free?',
    'Yes, from the side entrance. We keep places at the end of the first three rows: tell us if you would like two of them.',
  ],
  [
    600,
    'membership',
    'closed',
    'I am moving to another region next month. Do I need a new card?',
    'No, your card is good everywhere. Change your city in Settings, and choose the regions whose events you want to hear about.',
    'Done, thank you.',
  ],
  [
    28,
    'membership',
    'open',
    'I paid my fee in cash at the market stall on Saturday, but the app still asks me to join. I have the paper receipt.',
  ],
  [
    3,
    'technical',
    'open',
    'Since I changed my phone I get no reminders before events. Is there something I should turn on?',
  ],
];

export async function seedSupport(
  { db, clock }: Context,
  { people }: Demo,
): Promise<void> {
  for (const [index, ticket] of TICKETS.entries()) {
    const [hoursAgo, topic, status, ...messages] = ticket;
    const id = randomUUID();
    const timeOf = (turn: number): Date =>
      after(clock.now(), (turn - hoursAgo) * HOUR);
    const author = (status === 'open' && people.crowd[index]) || people.member;
    await db.insert(supportTickets).values({
      id,
      user_id: author.id,
      topic,
      status,
      created_at: timeOf(0),
      last_message_at: timeOf(messages.length - 1),
    });
    await db.insert(supportMessages).values(
      messages.map((body, turn) => ({
        ticket_id: id,
        author_role: turn % 2 ? ('team' as const) : ('user' as const),
        body,
        at: timeOf(turn),
      })),
    );
  }
}
