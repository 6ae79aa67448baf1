import { SECOND } from '@arengo/contract/time';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { paymentChanged, usePaymentProgressQuery } from '../api/payments.api';
import type { PaymentProgress } from '../services/PaymentService';
import { useAppDispatch } from './useStore';

const POLL_INTERVAL = 1.5 * SECOND;

/** Asks until the server knows the outcome. A failed request is no outcome: the payment stays `created`. */
export function usePaymentProgress(
  paymentId: string | undefined,
): PaymentProgress | undefined {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { currentData: progress = 'created', refetch } =
    usePaymentProgressQuery(paymentId ?? skipToken);
  const hasOutcome = progress !== 'created';

  useEffect(() => {
    if (!paymentId || hasOutcome || !isFocused) return;
    const timer = setInterval(refetch, POLL_INTERVAL);
    return () => clearInterval(timer);
  }, [hasOutcome, isFocused, paymentId, refetch]);

  useEffect(() => {
    if (hasOutcome) dispatch(paymentChanged);
  }, [dispatch, hasOutcome, paymentId]);

  return paymentId ? progress : undefined;
}
