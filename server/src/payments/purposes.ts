import type { PaymentPurpose } from '@arengo/contract/payments';
import { lockMembership } from '../membership/payForMembership';
import { lockTicket } from '../tickets/lockTicket';
import type { LockPurchase } from './purchase';

export const PURPOSES: Record<PaymentPurpose, LockPurchase> = {
  membership: lockMembership,
  ticket: lockTicket,
};
