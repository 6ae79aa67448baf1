import type {
  PaymentProgress,
  PaymentService,
} from '../../mobile/src/services/PaymentService';

/** No checkout opens and no server hears of it. Each payment is pending when first asked about, and then ends as told. */
export function localPayments(outcome: PaymentProgress): PaymentService {
  const askedAbout = new Set<string>();
  let started = 0;
  return {
    async start() {
      started += 1;
      return { paymentId: `local-${started}`, status: 'pending' };
    },
    async status(paymentId) {
      if (askedAbout.has(paymentId)) return outcome;
      askedAbout.add(paymentId);
      return 'created';
    },
  };
}
