import type { Language } from '@arengo/contract/core';
import { createFormatter } from '@arengo/contract/time';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { readMovement } from '../movement/readMovement';
import type { Job } from '../platform/queue';
import { RECEIPT_TEXTS } from './receiptTexts';
import { payments, type PaymentRow } from './tables';

interface Receipt {
  id: string;
  of: 'payment' | 'refund';
}

function opening(
  { purpose, refund_reason }: PaymentRow,
  of: Receipt['of'],
  language: Language,
): string {
  const { why, refunded, willRefund, thanks } = RECEIPT_TEXTS[language];
  if (of === 'refund')
    return refund_reason ? `${why[refund_reason]} ${refunded}` : refunded;
  return refund_reason
    ? `${why[refund_reason]} ${willRefund}`
    : thanks[purpose];
}

/** Receipts are records, so they go out whatever the person's notification settings. */
export const mailReceipt: Job<Receipt> = {
  name: 'mail-receipt',
  concurrency: 2,
  async run(context, { id, of }) {
    const [row] = await context.db
      .select({ payment: payments, to: users.email, language: users.language })
      .from(payments)
      .innerJoin(users, eq(users.id, payments.user_id))
      .where(eq(payments.id, id));
    if (!row?.to) return;

    const { payment, to, language } = row;
    const movement = await readMovement(context);
    const texts = RECEIPT_TEXTS[language];
    const format = createFormatter(language, movement.time_zone);
    const at = of === 'refund' ? payment.refunded_at : payment.paid_at;
    const facts: [string, string | null][] = [
      [texts.item[payment.purpose], payment.subject],
      [
        texts.amount,
        payment.refund_reason === 'wrong_amount'
          ? null
          : format.money(payment.amount_cents),
      ],
      [texts.date, at && format.instant(at, 'fullTime')],
      [texts.method, texts.methods[payment.provider]],
      [texts.payer, payment.payer_name],
      [texts.taxCode, payment.payer_tax_code],
      [texts.reference, payment.provider_ref || payment.id],
    ];

    await context.mailer.send({
      to,
      language,
      subject: texts.heading[of],
      heading: texts.heading[of],
      blocks: [
        opening(payment, of, language),
        {
          facts: facts.flatMap(([label, value]) =>
            value ? [{ label, value }] : [],
          ),
        },
      ],
      footnote: [movement.address, movement.contact_email]
        .filter(Boolean)
        .join(' · '),
      // Should the job run twice, mailboxes keep one copy.
      messageId: `<${of}.${id}@${new URL(context.settings.PUBLIC_URL).hostname}>`,
    });
  },
};
