import { DEFAULT_TIME_ZONE } from '@arengo/contract/movement';
import { z } from 'zod';

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must start with https:// or http://' })
  .overwrite((url) => url.replace(/\/+$/, ''));

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber =>
  z.coerce
    .number({ error: `must be a whole number from ${min} to ${max}` })
    .int()
    .min(min)
    .max(max);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isProxyList(list: string): boolean {
  return list
    .split(',')
    .every((entry) => proxyAddress.safeParse(entry.trim()).success);
}

/** `docker run --env-file` passes a value on with its quotes. */
function unquote(value = ''): string {
  return value.trim().replace(/^(["'])(.*)\1$/s, '$2');
}

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error:
      'must start with smtps:// or smtp://; in a password, write # as %23, / as %2F and ? as %3F',
  }),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an e-mail address' }),
  PUBLIC_URL: webAddress.refine(
    (url) => !/\/\/.*[/?#]/.test(url),
    'must have no path: Arengo needs a domain or subdomain of its own',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(1, 65_535).default(4000),
  TRUST_PROXY: z
    .string()
    .refine(
      isProxyList,
      'must be the proxy’s address, such as 127.0.0.1, or several with commas',
    )
    .optional(),
  FILES_DIR: z.string().default('files'),
  DATABASE_CONNECTIONS: wholeNumber(2, 500).default(16),
  TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be a zone such as Europe/Rome')
    .default(DEFAULT_TIME_ZONE),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], {
      error: 'must be info, warn, error or silent',
    })
    .default('info'),
  CANDIDACY_CERTIFICATE: z
    .stringbool({ error: 'must be on or off' })
    .default(true),

  PAYMENT_GATEWAY_URL: webAddress.optional(),
  PAYMENT_GATEWAY_KEY: z.string().optional(),
  PAYMENT_WEBHOOK_SECRET: z
    .string()
    .regex(
      /^whsec_[A-Za-z0-9+/]{32,}={0,2}$/,
      'must be whsec_ and at least 24 bytes in base64',
    )
    .optional(),
  PAYMENT_RETENTION_YEARS: wholeNumber(1, 100).default(10),

  PUSH_GATEWAY_URL: webAddress.optional(),
  PUSH_GATEWAY_AUTHORIZATION: z.string().optional(),
  IOS_BUNDLE_ID: z.string().optional(),

  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .toUpperCase()
    .regex(
      /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
      'must be 32 pairs of hexadecimal digits, joined by colons',
    )
    .optional(),

  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .startsWith('-----BEGIN PRIVATE KEY-----', {
      error: 'must be the text of the .p8 file',
    })
    .optional(),
  APPLE_URL: webAddress.default('https://appleid.apple.com'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Each setting on the left is of no use without those on the right. */
const COMPANIONS: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  PAYMENT_GATEWAY_URL: ['PAYMENT_GATEWAY_KEY', 'PAYMENT_WEBHOOK_SECRET'],
  ANDROID_PACKAGE: ['ANDROID_CERT_SHA256'],
  APPLE_TEAM_ID: ['APPLE_KEY_ID', 'APPLE_PRIVATE_KEY', 'IOS_BUNDLE_ID'],
};

export class SettingsError extends Error {
  constructor(faults: string[]) {
    super(
      ['Arengo cannot start until these settings are mended:', ...faults].join(
        '\n  ',
      ),
    );
  }
}

/** Checks the environment, and names every fault in it at once. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, unquote(value)] as const)
      .filter(([, value]) => value),
  );
  const parsed = settingsSchema.safeParse(given);
  const faults = [
    ...(parsed.error?.issues ?? []).map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${name in given ? message : 'is missing'}`;
    }),
    ...Object.entries(COMPANIONS)
      .filter(([name]) => name in given)
      .flatMap(([name, companions]) =>
        companions
          .filter((companion) => !(companion in given))
          .map((companion) => `${companion} is missing, and ${name} needs it`),
      ),
  ];
  if (!parsed.success || faults.length > 0) throw new SettingsError(faults);
  return parsed.data;
}
