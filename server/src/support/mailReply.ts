import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Job } from '../platform/queue';
import { supportMessages, supportTickets } from './tables';

const TEXTS = {
  en: {
    heading: 'We have answered your request',
    button: 'Open the request',
    footnote:
      'To write back, open Support in the app. A reply to this email is not added to your request.',
  },
  it: {
    heading: 'Abbiamo risposto alla tua richiesta',
    button: 'Apri la richiesta',
    footnote:
      'Per scriverci ancora, apri Assistenza nell’app. Una risposta a questa email non viene aggiunta alla richiesta.',
  },
};

/** The person asked, so the answer goes out whatever their notification settings. */
export const mailReply: Job<{ id: string }> = {
  name: 'mail-support-reply',
  async run({ db, mailer, settings }, { id }) {
    const [reply] = await db
      .select({
        body: supportMessages.body,
        ticketId: supportTickets.id,
        to: users.email,
        language: users.language,
      })
      .from(supportMessages)
      .innerJoin(
        supportTickets,
        eq(supportTickets.id, supportMessages.ticket_id),
      )
      .innerJoin(users, eq(users.id, supportTickets.user_id))
      .where(eq(supportMessages.id, id));
    if (!reply?.to) return;

    const { heading, button, footnote } = TEXTS[reply.language];
    await mailer.send({
      to: reply.to,
      language: reply.language,
      subject: heading,
      heading,
      blocks: [
        { quote: reply.body },
        { button, url: `${settings.PUBLIC_URL}/app/support/${reply.ticketId}` },
      ],
      footnote,
      // Should the job run twice, mailboxes keep one copy.
      messageId: `<support.${id}@${new URL(settings.PUBLIC_URL).hostname}>`,
    });
  },
};
