import { membershipFees } from '@arengo/server/membership/tables';
import { movement } from '@arengo/server/movement/tables';
import type { Context } from '@arengo/server/platform/context';

export const DEMO_FEE_CENTS = 2000;

const PRIVACY_NOTICE = `Arengo, Via dei Mille 12, Torino, is responsible for the data that you give through this app.

Having an account, joining or coming to our events can reveal your political opinions. We hold this data only with your explicit consent, and we never sell it or pass it to other organisations.

We keep your name and contact details to run your account; your date of birth, city and tax code if you join; and your tickets, posts, applications and messages to us. Payment records stay for ten years, as the law requires.

You can export your data, withdraw your consent or delete your account at any time in Settings. You may also complain to the data protection authority.`;

export async function seedMovement({ db }: Pick<Context, 'db'>): Promise<void> {
  await db.insert(movement).values({
    name: 'Arengo',
    contact_email: 'segreteria@arengo.test',
    contact_phone: '+39 011 000 0000',
    address: 'Via dei Mille 12, 10123 Torino',
    privacy_notice: PRIVACY_NOTICE,
    privacy_notice_version: 1,
    payment_instructions:
      'Pay at the desk of any local group, or by transfer with your name as the reference. Your card appears once we record the fee.',
  });
  await db
    .insert(membershipFees)
    .values({ year: 2020, fee_cents: DEMO_FEE_CENTS });
}
