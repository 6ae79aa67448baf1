import type { OnlineProvider, PaymentPurpose } from '@arengo/contract/payments';

export type PaymentProgress = 'created' | 'succeeded' | 'failed';

export interface PaymentService {
  /**
   * Opens the checkout, or the one that is already open for `refId`. Call it
   * straight from a tap, or a browser won't let it open a window.
   */
  start(
    purpose: PaymentPurpose,
    refId: string,
    provider?: OnlineProvider,
  ): Promise<{ paymentId: string; status: 'pending' }>;
  status(paymentId: string): Promise<PaymentProgress>;
}
