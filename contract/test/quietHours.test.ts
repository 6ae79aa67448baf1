import { expect, test } from 'vitest';
import { quietHoursEnd } from '../src/notifications';

test.each([
  ['2027-01-10T21:59:59+01:00', undefined],
  ['2027-01-10T22:00:00+01:00', '2027-01-11T07:00:00.000Z'],
  ['2027-01-11T00:00:00+01:00', '2027-01-11T07:00:00.000Z'],
  ['2027-01-11T07:59:59+01:00', '2027-01-11T07:00:00.000Z'],
  ['2027-01-11T08:00:00+01:00', undefined],
  // The nights on which the clocks change.
  ['2027-03-27T23:00:00+01:00', '2027-03-28T06:00:00.000Z'],
  ['2027-10-30T23:00:00+02:00', '2027-10-31T07:00:00.000Z'],
])('in Rome, the quiet hours around %s end at %s', (now, end) => {
  expect(quietHoursEnd(now, 'Europe/Rome')?.toISOString()).toBe(end);
});
