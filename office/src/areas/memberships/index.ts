import { ADMINS } from '@arengo/contract/core';
import { IoCard, IoCardOutline } from 'react-icons/io5';
import type { Area } from '../area';
import { FeesPage } from './FeesPage';
import { MembershipsPage } from './MembershipsPage';
import { membershipTexts } from './texts';

export const membershipsArea: Area = {
  name: 'memberships',
  access: ADMINS,
  texts: membershipTexts,
  icon: IoCardOutline,
  activeIcon: IoCard,
  pages: { '': MembershipsPage, fees: FeesPage },
};
