import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigations/params';
import { FeePayment } from './FeePayment';
import { TicketPayment } from './TicketPayment';

export function PaymentScreen(props: ScreenProps<'Payment'>): ReactElement {
  const { purpose, id } = props.route.params;
  const Payment = purpose === 'ticket' ? TicketPayment : FeePayment;
  return <Payment key={id} {...props} />;
}
