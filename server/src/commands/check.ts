import { randomUUID } from 'node:crypto';
import { access, constants, mkdir } from 'node:fs/promises';
import { probePushGateway } from '../notifications/push/gorush';
import { GatewayFault, readCheckout } from '../payments/gateway';
import { createLog } from '../platform/log';
import { createMailer } from '../platform/mail/mailer';
import type { Settings } from '../platform/settings';
import { openDatabase } from './openDatabase';
import { reasonOf } from './reasonOf';

interface Trial {
  title: string;
  setting: keyof Settings;
  /** What it means that an optional setting is left out. */
  whenOff?: string;
  advice: string;
  run(settings: Settings): Promise<unknown>;
}

const log = createLog({ LOG_LEVEL: 'silent' });

const TRIALS: Trial[] = [
  {
    title: 'Database',
    setting: 'DATABASE_URL',
    advice:
      'See that PostgreSQL is running, and that the host, user, password and database name are right.',
    run: async (settings) => (await openDatabase(settings, log)).close(),
  },
  {
    title: 'Uploads folder',
    setting: 'FILES_DIR',
    advice: 'Point FILES_DIR at a folder that this user may write to.',
    async run({ FILES_DIR }) {
      await mkdir(FILES_DIR, { recursive: true, mode: 0o700 });
      await access(FILES_DIR, constants.W_OK);
    },
  },
  {
    title: 'Mail',
    setting: 'SMTP_URL',
    advice:
      'Check the host, port, user and password in SMTP_URL. Write @ in a user or password as %40.',
    async run(settings) {
      const mailer = createMailer(settings, async () => '');
      await mailer.verify().finally(mailer.close);
    },
  },
  {
    title: 'Payment gateway',
    setting: 'PAYMENT_GATEWAY_URL',
    whenOff: 'fees are paid at the desk or by transfer, and events are free',
    advice: 'Check PAYMENT_GATEWAY_URL and PAYMENT_GATEWAY_KEY.',
    run: (settings) => readCheckout({ settings, log }, randomUUID()),
  },
  {
    title: 'Push gateway',
    setting: 'PUSH_GATEWAY_URL',
    whenOff:
      'a closed app learns of changes by e-mail and at its next background check',
    advice: 'Check PUSH_GATEWAY_URL and PUSH_GATEWAY_AUTHORIZATION.',
    run: probePushGateway,
  },
];

async function report(
  { title, setting, whenOff, advice, run }: Trial,
  settings: Settings,
): Promise<string> {
  if (!settings[setting]) return `off     ${title}: ${whenOff}`;
  try {
    await run(settings);
    return `ok      ${title}`;
  } catch (error) {
    process.exitCode = 1;
    return `FAILED  ${title}: ${error instanceof GatewayFault ? error.reason : reasonOf(error)}\n        ${advice}`;
  }
}

/** Sends no mail, push or payment. */
export async function check(settings: Settings): Promise<void> {
  const lines = await Promise.all(
    TRIALS.map((trial) => report(trial, settings)),
  );
  console.log(lines.join('\n'));
}
