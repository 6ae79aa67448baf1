import type { Feature } from '../platform/feature';
import { abandonPaymentRoute } from './abandonPayment';
import { checkDuePayments } from './checkPayments';
import { getPaymentRoute, listOpenPaymentsRoute } from './readPayments';
import { mailReceipt } from './receipts';
import { retryRefundRoute } from './refunds';
import { prunePayments } from './retention';
import { returnPageRoute } from './returnPage';
import { startPaymentRoute } from './startPayment';
import { webhookRoute } from './webhook';

export const paymentsFeature: Feature = {
  routes: [
    startPaymentRoute,
    getPaymentRoute,
    listOpenPaymentsRoute,
    abandonPaymentRoute,
    returnPageRoute,
    webhookRoute,
    retryRefundRoute,
  ],
  jobs: [mailReceipt],
  sweeps: [checkDuePayments, prunePayments],
};
