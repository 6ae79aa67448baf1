import { register } from '@arengo/contract/accounts';
import { DAY, after } from '@arengo/contract/time';
import { spend } from '../platform/rateLimit';
import { found } from '../platform/refusal';
import { findUser } from './findUser';
import { hashSecret } from './hashing';
import { noticeToAgreeTo, usernameTaken } from './openAccount';
import { MAIL_PER_ADDRESS, signedOutRoute } from './rateLimits';
import { registrations } from './tables';
import { requestVerificationCode } from './verifyEmail';

const REGISTRATION_LIFETIME_MS = DAY;

/** It never looks the address up, so nothing in its reply can depend on it. The mail job does that. */
export const registerRoute = signedOutRoute(
  register,
  async (context, { body, language }) => {
    const { password, privacy_consent, privacy_notice_version, ...form } = body;
    const notice_version = await noticeToAgreeTo(
      context,
      privacy_notice_version,
    );
    if (await findUser(context.db, 'username', form.username))
      throw usernameTaken();
    await spend(context, MAIL_PER_ADDRESS, form.email);

    const password_hash = await hashSecret(password);
    const now = context.clock.now();
    return context.db.transaction(async (db) => {
      const { id } = found(
        await db
          .insert(registrations)
          .values({
            ...form,
            password_hash,
            language,
            notice_version,
            privacy_consent_at: now,
            expires_at: after(now, REGISTRATION_LIFETIME_MS),
          })
          .returning({ id: registrations.id }),
      );
      await requestVerificationCode({ ...context, db }, id);
      return { registration_id: id };
    });
  },
);
