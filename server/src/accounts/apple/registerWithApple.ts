import { accountProblems, registerWithApple } from '@arengo/contract/accounts';
import { and, eq, gt } from 'drizzle-orm';
import { Refusal } from '../../platform/refusal';
import { sha256 } from '../../platform/tokens';
import { noticeToAgreeTo, openAccount } from '../openAccount';
import { signedOutRoute } from '../rateLimits';
import { signIn } from '../sessions';
import { appleIdentities, appleSignUps } from './tables';

export const registerWithAppleRoute = signedOutRoute(
  registerWithApple,
  async (context, { body, language }) => {
    const { sign_up_token, privacy_consent, privacy_notice_version, ...form } =
      body;
    const notice_version = await noticeToAgreeTo(
      context,
      privacy_notice_version,
    );
    const now = context.clock.now();

    return context.db.transaction(async (db) => {
      const [signUp] = await db
        .delete(appleSignUps)
        .where(
          and(
            eq(appleSignUps.token_hash, sha256(sign_up_token)),
            gt(appleSignUps.expires_at, now),
          ),
        )
        .returning();
      if (!signUp) throw new Refusal(accountProblems.registration_ended);

      const { subject, email, refresh_token } = signUp;
      const user = await openAccount(
        { ...context, db },
        {
          ...form,
          email,
          language,
          notice_version,
          password_hash: null,
          privacy_consent_at: now,
        },
      );
      await db
        .insert(appleIdentities)
        .values({ subject, refresh_token, user_id: user.id });
      return signIn({ ...context, db }, user);
    });
  },
);
