import type {
  OnlineProvider,
  Payment,
  PaymentPurpose,
} from '@arengo/contract/payments';
import { useState } from 'react';
import { messageOf } from '../api/apiError';
import {
  paymentChanged,
  useAbandonPaymentMutation,
  useOpenPaymentsQuery,
} from '../api/payments.api';
import { useServices } from '../context/ServicesContext';
import type { PaymentProgress } from '../services/PaymentService';
import { usePaymentProgress } from './usePaymentProgress';
import { useAppDispatch } from './useStore';

export interface PaymentFlow {
  /** Undefined while nothing has been tried. */
  progress: PaymentProgress | undefined;
  open: Payment | undefined;
  /** Why the last step could not be taken. */
  error: string | undefined;
  pay(provider: OnlineProvider): Promise<void>;
  abandon(): Promise<void>;
}

/** Paying for one ticket or membership. It picks up a payment that was left open. */
export function usePayment(
  purpose: PaymentPurpose,
  refId: string,
): PaymentFlow {
  const { payments } = useServices();
  const dispatch = useAppDispatch();
  const [abandonPayment] = useAbandonPaymentMutation();
  const open = useOpenPaymentsQuery().currentData?.items.find(
    (payment) => payment.ref_id === refId,
  );
  const [watchedId, setWatchedId] = useState<string>();
  const [abandonedId, setAbandonedId] = useState<string>();
  const [failure, setFailure] = useState<{
    message: string;
    during: PaymentProgress | undefined;
  }>();
  // Remembered, because a payment leaves the open ones just as its outcome is due to be shown.
  if (open?.checkout_url && !watchedId) setWatchedId(open.id);
  const progress = usePaymentProgress(watchedId);

  async function attempt(step: () => Promise<void>): Promise<void> {
    setFailure(undefined);
    await step().catch((thrown: unknown) =>
      setFailure({ message: messageOf(thrown), during: progress }),
    );
    dispatch(paymentChanged);
  }

  return {
    progress: watchedId === abandonedId ? undefined : progress,
    open,
    error: failure?.during === progress ? failure?.message : undefined,
    pay: (provider) =>
      attempt(async () => {
        const { paymentId } = await payments.start(purpose, refId, provider);
        setWatchedId(paymentId);
      }),
    abandon: () =>
      attempt(async () => {
        if (!watchedId) return;
        const { status } = await abandonPayment({
          params: { id: watchedId },
        }).unwrap();
        if (status === 'failed') setAbandonedId(watchedId);
      }),
  };
}
