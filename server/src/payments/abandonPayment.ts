import { abandonPayment, paymentProblems } from '@arengo/contract/payments';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { cancelCheckout } from './gateway';
import { findPayment } from './readPayments';
import { recordCheckout } from './recordCheckout';

export const abandonPaymentRoute = route(
  abandonPayment,
  async (context, { params, caller }) => {
    const payment = await findPayment(context, params.id, caller);
    if (payment.status !== 'created') return payment;
    const checkout = await cancelCheckout(context, payment.id);
    if (checkout?.status === 'processing')
      throw new Refusal(paymentProblems.payment_processing);
    await recordCheckout(context, payment, checkout ?? { status: 'cancelled' });
    return findPayment(context, payment.id);
  },
);
