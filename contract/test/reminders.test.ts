import { reminderTime } from '@arengo/contract/tickets';
import { expect, test } from 'vitest';

test.each([
  // Summer time starts on 30 March 2031 and ends on 26 October.
  ['week_before', '2031-04-02T10:00+02:00', '2031-03-26T10:00+01:00'],
  ['evening_before', '2031-03-30T10:00+02:00', '2031-03-29T18:00+01:00'],
  ['evening_before', '2031-10-26T10:00+01:00', '2031-10-25T18:00+02:00'],
  ['evening_before', '2031-06-10T00:15+02:00', '2031-06-09T18:00+02:00'],
  ['two_hours', '2031-03-30T04:00+02:00', '2031-03-30T01:00+01:00'],
  ['half_hour', '2031-01-01T00:10+01:00', '2030-12-31T23:40+01:00'],
] as const)('%s an event at %s is %s', (reminder, startsAt, expected) => {
  expect(reminderTime(reminder, startsAt, 'Europe/Rome')).toEqual(
    new Date(expected),
  );
});
