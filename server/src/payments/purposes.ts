import type { PaymentPurpose } from '@arengo/contract/payments';
import type { LockPurchase } from './purchase';

export const PURPOSES: Partial<Record<PaymentPurpose, LockPurchase>> = {};
