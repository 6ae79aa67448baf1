/** Stands in a request for JSON too deep for `JSON.stringify` to write. */
export const DEEP = '<deeply nested>';
export const DEEP_JSON = '['.repeat(50_000) + ']'.repeat(50_000);

const cursorOf = (value) =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

const NUL = 'a\0b';

/** Secrets and scanned codes are only compared, so any character just fails to match. */
const OPAQUE = /password|_token|authorization_code/;

/** No field of this type may take these. */
const WRONG = {
  string: [NUL, 'x'.repeat(60_000), 7, ['a'], { a: 1 }, DEEP],
  integer: ['seven', '7\0', 1e300, -1e300, 2 ** 53 - 1, 0.5, { a: 1 }, DEEP],
  number: ['seven', 1e300, -1e300, { a: 1 }, DEEP],
  boolean: ['perhaps', 7, { a: 1 }, DEEP],
  array: ['a', 7, { a: 1 }, [['a']], Array(20_000).fill(0), DEEP],
  object: ['a', 7, DEEP],
};

const WRONG_CURSORS = [
  'nonsense',
  cursorOf(null),
  cursorOf([]),
  cursorOf(['\0', '\0', '\0']),
  cursorOf([1e300, 1e300, 1e300]),
  cursorOf([{}, {}, {}]),
];

/** Some fields take these, and the others refuse them. */
const ODD = {
  string: [
    null,
    '',
    ' ',
    '\ud83d',
    `%_\\'"`,
    '-1',
    '99999999999999999999',
    '__proto__',
    'İß👨‍👩‍👧',
    '0000-01-01',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2199-12-31T23:59:59+23:59',
  ],
  integer: [null, 0, -1, 2 ** 31 - 1, 2 ** 31],
  number: [null, 0, 5e-324],
  boolean: [null],
  array: [null, [], [null]],
  object: [null, {}, { constructor: 1 }],
};

export const withoutChoices = (schema) => ({
  ...schema,
  ...(schema.anyOf ?? schema.oneOf ?? schema.allOf)?.[0],
});

/** Each way to spoil `good` in one place, as `{ field, value, mustRefuse }`. */
export function spoilt(declared, good, field: string) {
  const schema = withoutChoices(declared);
  const wrong = [
    ...WRONG[schema.type],
    ...(field === 'cursor' ? WRONG_CURSORS : []),
  ];
  const inFields = Object.entries(schema.properties ?? {}).flatMap(
    ([name, inner]) =>
      spoilt(inner, good[name], name).map((way) => ({
        ...way,
        value: { ...good, [name]: way.value },
      })),
  );
  const inItems = schema.items
    ? spoilt(schema.items, good[0], field).map((way) => ({
        ...way,
        value: [way.value],
      }))
    : [];
  return [
    ...wrong.map((value) => ({
      field,
      value,
      mustRefuse: !(value === NUL && OPAQUE.test(field)),
    })),
    ...ODD[schema.type].map((value) => ({ field, value, mustRefuse: false })),
  ]
    .map((way) => ({ ...way, shown: JSON.stringify(way.value).slice(0, 40) }))
    .concat(inFields, inItems);
}
