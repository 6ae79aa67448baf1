import { defineEndpoint, instantSchema } from '@arengo/contract/core';
import { route } from '@arengo/server/platform/http/route';
import { simpleParser } from 'mailparser';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';
import type { StandIn, StandInOptions } from './standIn';

const receivedMailSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
  received_at: instantSchema,
  attachments: z.array(
    z.object({
      filename: z.string(),
      content_type: z.string(),
      base64: z.string(),
    }),
  ),
});
export type ReceivedMail = z.infer<typeof receivedMailSchema>;

const listMail = defineEndpoint({
  method: 'GET',
  path: '/dev/mail',
  summary: 'What the SMTP stand-in received, oldest first',
  access: 'open',
  query: z.object({
    to: z.string().trim().toLowerCase().optional(),
    latest: z.coerce.number().int().positive().optional(),
  }),
  reply: z.object({ items: z.array(receivedMailSchema) }),
});

export interface MailStandIn extends StandIn {
  received: ReceivedMail[];
  /** While set, every recipient is refused with this SMTP status. */
  refuseWith?: number;
  /** While set, a sender is left waiting for an answer. */
  stalls?: boolean;
}

export async function startMailStandIn({
  clock,
}: Pick<StandInOptions, 'clock'>): Promise<MailStandIn> {
  const received: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      if (standIn.stalls) return;
      const responseCode = standIn.refuseWith;
      done(
        responseCode
          ? Object.assign(new Error(`<${address}> was refused`), {
              responseCode,
            })
          : null,
      );
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) {
          received.push({
            to: address,
            subject: mail.subject ?? '',
            text: mail.text ?? '',
            html: mail.html || '',
            received_at: clock.now().toISOString(),
            attachments: mail.attachments.map((file) => ({
              filename: file.filename ?? '',
              content_type: file.contentType,
              base64: file.content.toString('base64'),
            })),
          });
        }
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which is no fault of the mailbox.
  smtp.on('error', () => {});
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  const standIn: MailStandIn = {
    received,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'Arengo <posta@arengo.test>',
    },
    routes: [
      route(listMail, async (_context, { query }) => ({
        items: received
          .filter(({ to }) => !query.to || to === query.to)
          .slice(-(query.latest ?? Infinity)),
      })),
    ],
    reset: () => void received.splice(0),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return standIn;
}
