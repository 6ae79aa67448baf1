import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigations/params';
import { FeePayment } from './FeePayment';

export function PaymentScreen(props: ScreenProps<'Payment'>): ReactElement {
  return <FeePayment key={props.route.params.id} {...props} />;
}
