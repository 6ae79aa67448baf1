import {
  emailSchema,
  issuesIn,
  lineSchema,
  proseSchema,
} from '@arengo/contract/core';
import { expect, test } from 'vitest';

const faultOf = (schema, typed) =>
  schema.safeParse(typed, issuesIn('en')).error?.issues[0].message;

test('typed text is tidied, and keeps its accents and apostrophes', () => {
  expect(emailSchema.parse('  Giulia.Ferraro@Example.ORG ')).toBe(
    'giulia.ferraro@example.org',
  );
  expect(lineSchema(1, 60).parse(' Niccolo\u0300 \n D’Alò\u00a0')).toBe(
    'Niccolò D’Alò',
  );
  expect(proseSchema(1, 60).parse('one\r\n\r\ntwo\r\n')).toBe('one\n\ntwo');
});

test('an emoji counts as one character', () => {
  expect(faultOf(proseSchema(1, 3), '🌍🌍🌍')).toBeUndefined();
  expect(faultOf(proseSchema(1, 3), '🌍🌍🌍🌍')).toBe(
    'Use at most 3 characters.',
  );
});

test.each(['a\0b', 'half \ud83c'])(
  '%j is refused, since it cannot be stored',
  (typed) => {
    expect(faultOf(lineSchema(1, 60), typed)).toContain('hidden character');
  },
);
