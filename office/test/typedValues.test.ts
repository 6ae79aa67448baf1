import { issuesIn } from '@arengo/contract/core';
import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  eurosAsTyped,
  orNone,
  typedCount,
  typedDegrees,
  typedEuros,
  typedTime,
} from '../src/forms/typedValues';

function read(schema, typed) {
  const { data, error } = schema.safeParse(typed, issuesIn('en'));
  return error ? error.issues[0].message : data;
}

test.each([
  ['12', 1200],
  ['12,5', 1250],
  ['19.99', 1999],
  [',50', 50],
  ['0', 0],
  [' € 12,50 ', 1250],
  ['12 euro', 1200],
  ['1.200,50', 120_050],
  ['1,200.50', 120_050],
  ['1 200', 120_000],
  ['100000,01', 'The maximum is €100,000.00.'],
  ['', 'Fill this in.'],
])('the amount %j is read as %j', (typed, cents) => {
  expect(read(typedEuros, typed)).toBe(cents);
});

test.each(['1.200', '1,200', '12,345', '-5', '1e3', 'ten', '€', '.', '1.2.3'])(
  'the amount %j is not guessed at',
  (typed) => {
    expect(read(typedEuros, typed)).toBe(
      'Write the amount like 12.50 or 1200.',
    );
  },
);

test.each(['en', 'it'])(
  'an amount put in a form in %s is read back unchanged',
  (language) => {
    for (const cents of [1, 1999, 120_000, 10_000_000])
      expect(read(typedEuros, eurosAsTyped(cents, language))).toBe(cents);
  },
);

test.each([
  ['1200', 1200],
  ['1.200', 1200],
  [' ', null],
  ['12,5', 'Enter a whole number.'],
  ['0', 'The minimum is 1.'],
])('the count %j is read as %j', (typed, count) => {
  expect(read(orNone(typedCount(z.int().min(1))), typed)).toBe(count);
});

test('degrees take either decimal mark', () => {
  expect(
    ['45,07', '-7.5'].map((typed) => read(typedDegrees(z.number()), typed)),
  ).toEqual([45.07, -7.5]);
});

test.each([
  ['2027-01-15T18:30', '2027-01-15T17:30:00.000Z'],
  ['2027-07-15T18:30', '2027-07-15T16:30:00.000Z'],
  [
    '2027-03-28T02:30',
    'This time does not exist: the clocks go forward that night.',
  ],
  ['0027-07-15T18:30', 'Check the year.'],
  ['', 'Enter a complete date and time.'],
])('%j in Rome is read as %j', (typed, instant) => {
  expect(read(typedTime('Europe/Rome'), typed)).toBe(instant);
});
