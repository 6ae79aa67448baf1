import { ADMINS } from '@arengo/contract/core';
import { IoHelpBuoy, IoHelpBuoyOutline } from 'react-icons/io5';
import type { Area } from '../area';
import { DeskPage } from './DeskPage';
import { RequestPage } from './RequestPage';
import { supportTexts } from './texts';

export const supportArea: Area = {
  name: 'support',
  access: ADMINS,
  texts: supportTexts,
  icon: IoHelpBuoyOutline,
  activeIcon: IoHelpBuoy,
  pages: { '': DeskPage, ':id': RequestPage },
};
