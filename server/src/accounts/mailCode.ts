import { CODE_DIGITS, CODE_LIFETIME_MINUTES } from '@arengo/contract/accounts';
import { MINUTE, after } from '@arengo/contract/time';
import { and, eq, gt } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../platform/context';
import type { Job } from '../platform/queue';
import { findUser } from './findUser';
import { hashSecret } from './hashing';
import {
  alreadyRegisteredLetter,
  codeLetter,
  mailPerson,
  type Recipient,
} from './letters';
import {
  mailedCodes,
  registrations,
  users,
  type MailedCodeRow,
} from './tables';

export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE;

async function drawAndSend(
  context: Context,
  request: MailedCodeRow,
  recipient: Recipient,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  // Stored first, so that the code works the moment it can be read.
  const stillWanted = await context.db
    .update(mailedCodes)
    .set({
      code_hash: await hashSecret(code),
      expires_at: after(context.clock.now(), CODE_LIFETIME_MS),
    })
    .where(eq(mailedCodes.id, request.id))
    .returning({ id: mailedCodes.id });
  if (stillWanted.length > 0)
    await mailPerson(context, recipient, codeLetter(request.purpose, code));
}

/** The code is drawn here, so that it exists only in this job's memory and in the mail. */
export const mailCodeJob: Job<{ codeId: string }> = {
  name: 'mail-code',
  concurrency: 4,
  async run(context, { codeId }) {
    const { db, clock } = context;
    const [asked] = await db
      .select({
        request: mailedCodes,
        user: users,
        registration: registrations,
      })
      .from(mailedCodes)
      .leftJoin(users, eq(users.id, mailedCodes.user_id))
      .leftJoin(
        registrations,
        eq(registrations.id, mailedCodes.registration_id),
      )
      .where(
        and(
          eq(mailedCodes.id, codeId),
          gt(mailedCodes.expires_at, clock.now()),
        ),
      );
    const recipient = asked?.user ?? asked?.registration;
    if (!asked || !recipient) return;

    const earlierOwner = await findUser(db, 'email', asked.registration?.email);
    if (earlierOwner)
      await mailPerson(context, earlierOwner, alreadyRegisteredLetter);
    else await drawAndSend(context, asked.request, recipient);
  },
};
