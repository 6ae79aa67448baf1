import { SECOND } from '@arengo/contract/time';
import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Settings } from '../settings';
import { letterHtml, letterText, type Letter } from './letter';

export interface Mail
  extends
    Omit<Letter, 'from'>,
    Pick<SendMailOptions, 'attachments' | 'icalEvent' | 'messageId'> {
  to: string;
  subject: string;
}

export interface Mailer {
  /** Call it from a job, so that a slow SMTP server holds up no request. */
  send(mail: Mail): Promise<void>;
  /** Connects and signs in to the SMTP server without sending. */
  verify(): Promise<unknown>;
  close(): void;
}

const TIMEOUT_MS = 15 * SECOND;

export function createMailer(
  settings: Settings,
  letterhead: () => Promise<string>,
): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    // Or smtp:// would give the password in the clear to a server that offers no STARTTLS.
    requireTLS: new URL(settings.SMTP_URL).password !== '',
    pool: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send({ to, subject, attachments, icalEvent, messageId, ...content }) {
      const letter = { ...content, from: await letterhead() };
      await transport.sendMail({
        from: settings.MAIL_FROM,
        to: { name: '', address: to },
        subject,
        text: letterText(letter),
        html: letterHtml(letter),
        attachments,
        icalEvent,
        messageId,
      });
    },
    verify: () => transport.verify(),
    close: () => transport.close(),
  };
}
