import { ADMINS } from '@arengo/contract/core';
import { IoCash, IoCashOutline } from 'react-icons/io5';
import type { Area } from '../area';
import { PaymentsPage } from './PaymentsPage';
import { paymentTexts } from './texts';

export const paymentsArea: Area = {
  name: 'payments',
  access: ADMINS,
  texts: paymentTexts,
  icon: IoCashOutline,
  activeIcon: IoCash,
  pages: { '': PaymentsPage },
};
