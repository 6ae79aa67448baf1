import { recoverUsername } from '@arengo/contract/accounts';
import type { Job } from '../platform/queue';
import { spend } from '../platform/rateLimit';
import { findUser } from './findUser';
import { mailPerson, usernameLetter } from './letters';
import { MAIL_PER_ADDRESS, signedOutRoute } from './rateLimits';

export const mailUsernameJob: Job<{ userId?: string }> = {
  name: 'mail-username',
  async run(context, { userId }) {
    const user = await findUser(context.db, 'id', userId);
    if (user) await mailPerson(context, user, usernameLetter(user.username));
  },
};

export const recoverUsernameRoute = signedOutRoute(
  recoverUsername,
  async (context, { body: { email } }) => {
    await spend(context, MAIL_PER_ADDRESS, email);
    const user = await findUser(context.db, 'email', email);
    // Queued for nobody too, so that the reply takes as long.
    await context.db.transaction((tx) =>
      context.queue.add(tx, mailUsernameJob, { userId: user?.id }),
    );
  },
);
