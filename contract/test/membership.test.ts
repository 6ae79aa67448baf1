import { issuesIn } from '@arengo/contract/core';
import {
  chooseCard,
  identityFault,
  phoneSchema,
  taxCodeSchema,
} from '@arengo/contract/membership';
import { expect, test } from 'vitest';

const faultOf = (schema, typed) =>
  schema.safeParse(typed, issuesIn('en')).error?.issues[0].message;

test.each([
  ['', /Fill this in/],
  ['ZZZTST57C54H501', /16 letters and digits/],
  ['ZZZTST57C54H5O1Y', /out of place/],
  ['ZZZTST57B70H501Y', /out of place/],
  ['ZZZTST57C54H501A', /last letter/],
])('the tax code "%s" is refused with its cause', (typed, cause) => {
  expect(faultOf(taxCodeSchema, typed)).toMatch(cause);
});

test.each([
  ['+39 300 123 4567', '+393001234567'],
  ['0039 300-123.4567', '+393001234567'],
  ['\u202a+39\u00a0300\u20111234567\u202c', '+393001234567'],
  ['(011) 123/4567', '0111234567'],
])('the phone number "%s" is kept as %s', (typed, kept) => {
  expect(phoneSchema.parse(typed)).toBe(kept);
});

test.each(['12345', 'call me', '+39+3001234567'])(
  '"%s" is no phone number',
  (typed) => expect(faultOf(phoneSchema, typed)).toMatch(/such as/),
);

test.each(['1958-03-14', '1957-04-14', '1957-03-15'])(
  'the code of 14 March 1957 does not fit %s',
  (birth_date) => {
    const identity = { birth_date, tax_code: 'ZZZTST57C54H501Y' };
    expect(identityFault(identity, '2027-06-01')?.field).toBe('tax_code');
  },
);

test('letters that stand for digits in the date are read as those digits', () => {
  const identity = { birth_date: '1957-03-14', tax_code: 'ZZZTSTRTCRQHRLMX' };
  expect(identityFault(identity, '2027-06-01')).toBeUndefined();
});

test.each([
  [{ 2027: 'pending_payment' }, undefined],
  [{ 2026: 'active', 2027: 'active', 2028: 'active' }, 2027],
  [{ 2026: 'active', 2027: 'pending_payment', 2028: 'active' }, 2028],
  [{ 2024: 'active', 2025: 'active', 2027: 'pending_payment' }, 2025],
  [{ 2026: 'active', 2027: 'revoked' }, 2027],
])('of %j the card in 2027 is that of %s', (statuses, shown) => {
  const held = Object.entries(statuses).map(([year, status]) => ({
    year: Number(year),
    status,
  }));
  expect(chooseCard(held, '2027-11-20')?.year).toBe(shown);
});
