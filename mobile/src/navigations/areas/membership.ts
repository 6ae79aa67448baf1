import type { PaymentPurpose } from '@arengo/contract/payments';
import { CardScreen } from '../../screens/membership/CardScreen/CardScreen';
import { KeepCard } from '../../screens/membership/KeepCard';
import { MembershipScreen } from '../../screens/membership/MembershipScreen/MembershipScreen';
import { PaymentScreen } from '../../screens/membership/PaymentScreen/PaymentScreen';
import type { Area } from '../Area';

export type MembershipParams = {
  Membership: undefined;
  /** `id` is that of the ticket or membership. */
  Payment: { purpose: PaymentPurpose; id: string };
};

export const membershipArea: Area<MembershipParams> = {
  tabs: { Card: CardScreen },
  screens: {
    Membership: { component: MembershipScreen, path: 'membership' },
    Payment: { component: PaymentScreen, path: 'pay/:purpose/:id' },
  },
  background: KeepCard,
};
