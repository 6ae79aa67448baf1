import { expect, test } from 'vitest';
import { doorHash, judge, judgeOffline } from '../src/door';
import { ticketStatusSchema } from '../src/tickets';

const event = { id: 'here', status: 'published' } as const;

test.each(ticketStatusSchema.options)(
  'a %s ticket is judged alike online and offline, and only a valid one is let in',
  (status) => {
    const facts = { event, ticket: { event_id: 'here', status } };
    expect(judgeOffline(facts)).toBe(judge(facts));
    expect(judge(facts) === 'admitted').toBe(status === 'valid');
  },
);

test('only the server may call a code unknown', () => {
  expect([judge({ event }), judgeOffline({ event })]).toEqual([
    'unknown_code',
    'unverified',
  ]);
});

test('a cancelled event is the reason, though its tickets are cancelled too', () => {
  expect(
    judge({
      event: { ...event, status: 'cancelled' },
      ticket: { event_id: 'here', status: 'cancelled' },
    }),
  ).toBe('event_cancelled');
});

test('one card has different hashes on two lists', () => {
  expect(doorHash('here', 'card')).not.toBe(doorHash('there', 'card'));
});
