import { getPayment, startPayment } from '@arengo/contract/payments';
import type { CallApi } from '../api/callApi';
import { checkoutWindow } from '../helpers/checkoutWindow';
import type { PaymentService } from './PaymentService';

/** Pays on the gateway's own page, so card details never pass through the app. */
export function hostedCheckout(call: CallApi): PaymentService {
  return {
    async start(purpose, ref_id, provider = 'card') {
      const started = call(startPayment, {
        body: { purpose, ref_id, provider, return_to: checkoutWindow.returnTo },
      });
      checkoutWindow.open(
        started.then(
          (payment) => payment.checkout_url,
          () => null,
        ),
      );
      return { paymentId: (await started).id, status: 'pending' };
    },

    async status(id) {
      const { status, refund_reason } = await call(getPayment, {
        params: { id },
      });
      if (status === 'created') return status;
      // Money that is on its way back has bought nothing.
      return status === 'succeeded' && !refund_reason ? 'succeeded' : 'failed';
    },
  };
}
