import type { PaymentPurpose } from '@arengo/contract/payments';
import { lockTicket } from '../tickets/lockTicket';
import type { LockPurchase } from './purchase';

export const PURPOSES: Partial<Record<PaymentPurpose, LockPurchase>> = {
  ticket: lockTicket,
};
