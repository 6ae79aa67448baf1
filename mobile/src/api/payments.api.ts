import { abandonPayment, listOpenPayments } from '@arengo/contract/payments';
import type { PaymentProgress } from '../services/PaymentService';
import type { Services } from '../services/Services';
import { isApiError } from './apiError';
import { baseApi } from './baseApi';
import { mutation, query } from './definitions';

const paymentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    openPayments: query(build, listOpenPayments, { provides: ['Payment'] }),
    abandonPayment: mutation(build, abandonPayment),
    paymentProgress: build.query<PaymentProgress, string>({
      async queryFn(paymentId, { extra }) {
        try {
          return { data: await (extra as Services).payments.status(paymentId) };
        } catch (error) {
          if (!isApiError(error)) throw error;
          return { error };
        }
      },
    }),
  }),
});

export const {
  useAbandonPaymentMutation,
  useOpenPaymentsQuery,
  usePaymentProgressQuery,
} = paymentsApi;

/** Reloads whatever a payment can change. */
export const paymentChanged = baseApi.util.invalidateTags([
  'Card',
  'Event',
  'Payment',
  'Ticket',
]);
