import { readSettings } from '@arengo/server/platform/settings';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';

const SAMPLE = parseEnv(
  readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'),
);

test('the sample file is enough, and its defaults are the safe ones', () => {
  const settings = readSettings(SAMPLE);
  expect(settings).toMatchObject({
    HOST: '127.0.0.1',
    TIME_ZONE: 'Europe/Rome',
  });
  expect(settings.TRUST_PROXY).toBeUndefined();
});

test('stray spaces, a trailing slash and an empty value do no harm', () => {
  expect(
    readSettings({
      ...SAMPLE,
      PUBLIC_URL: ' https://app.example.org/ ',
      PORT: '',
    }),
  ).toMatchObject({ PUBLIC_URL: 'https://app.example.org', PORT: 4000 });
});

test('every missing or wrong setting is named at once', () => {
  const read = () =>
    readSettings({
      SMTP_URL: 'mail.example.org',
      PORT: 'eighty',
      TIME_ZONE: 'Rome',
      PAYMENT_GATEWAY_URL: 'https://pay.example.org',
    });
  for (const fault of [
    'DATABASE_URL is missing',
    'SMTP_URL must start with',
    'PORT must be a whole number',
    'TIME_ZONE must be a zone',
    'PAYMENT_GATEWAY_KEY is missing',
  ]) {
    expect(read).toThrow(fault);
  }
});

test('quotes that a container passes on are not part of a value', () => {
  const mailFrom = (MAIL_FROM) =>
    readSettings({ ...SAMPLE, MAIL_FROM }).MAIL_FROM;
  expect(mailFrom('"Us <us@example.org>"')).toBe('Us <us@example.org>');
  expect(mailFrom('"Us, all" <us@example.org>')).toBe(
    '"Us, all" <us@example.org>',
  );
});

test.each([
  ['TRUST_PROXY', 'true', 'must be the proxy’s address'],
  ['TRUST_PROXY', '1', 'must be the proxy’s address'],
  ['PUBLIC_URL', 'https://example.org/arengo', 'must have no path'],
  ['PUBLIC_URL', 'https://app.example.org/app/', 'must have no path'],
  ['SMTP_URL', 'smtps://user:pa#ss@mail.example.org', '.*%23'],
])('%s=%s is refused with its cause', (name, value, cause) => {
  expect(() => readSettings({ ...SAMPLE, [name]: value })).toThrow(
    new RegExp(`${name} ${cause}`),
  );
});

test('several proxies, and ranges of them, can be trusted', () => {
  const TRUST_PROXY = '127.0.0.1, ::1,10.0.0.0/8';
  expect(readSettings({ ...SAMPLE, TRUST_PROXY })).toMatchObject({
    TRUST_PROXY,
  });
});
