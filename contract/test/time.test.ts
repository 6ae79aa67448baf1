import {
  createFormatter,
  dayOf,
  instantOf,
  wallClock,
} from '@arengo/contract/time';
import { expect, test } from 'vitest';

const ROME = 'Europe/Rome';

test('the movement’s zone decides when a day and a year turn', () => {
  expect(dayOf('2027-12-31T22:59:59.999Z', ROME)).toBe('2027-12-31');
  expect(dayOf('2027-12-31T23:00:00Z', ROME)).toBe('2028-01-01');
});

test.each([
  ['winter', '2027-03-13T10:00', '2027-03-13T09:00:00.000Z'],
  [
    'the first morning of summer time',
    '2027-03-28T08:00',
    '2027-03-28T06:00:00.000Z',
  ],
  ['a skipped time', '2027-03-28T02:30', '2027-03-28T01:30:00.000Z'],
  ['a time that occurs twice', '2027-10-31T02:30', '2027-10-31T00:30:00.000Z'],
])('a wall time becomes an instant: %s', (_title, wall, instant) => {
  expect(instantOf(wall, ROME).toISOString()).toBe(instant);
});

test('the evening before is still 18:00 across a change of the clocks', () => {
  const evening = wallClock('2027-03-28T08:00:00Z', ROME)
    .subtract(1, 'day')
    .hour(18);
  expect(instantOf(evening, ROME).toISOString()).toBe(
    '2027-03-27T17:00:00.000Z',
  );
});

test('dates and money follow the reader’s language', () => {
  const [en, it] = ['en', 'it'].map((language) =>
    createFormatter(language, ROME),
  );
  const start = '2027-03-05T17:30:00Z';

  expect([en.instant(start, 'weekdayDateTime'), en.money(1050)]).toEqual([
    'Fri 5 March, 18:30',
    '€10.50',
  ]);
  expect([it.instant(start, 'weekdayDateTime'), it.money(1050)]).toEqual([
    'ven 5 marzo, 18:30',
    '10,50\u00a0€',
  ]);
});

test('a calendar day is the same in every zone', () => {
  expect(createFormatter('en', 'Pacific/Pago_Pago').day('1938-06-01')).toBe(
    '1 June 1938',
  );
});
