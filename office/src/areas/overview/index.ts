import { EDITORS } from '@arengo/contract/core';
import { IoHome, IoHomeOutline } from 'react-icons/io5';
import type { Area } from '../area';
import { OverviewPage } from './OverviewPage';
import { overviewTexts } from './texts';

export const overviewArea: Area = {
  name: 'overview',
  access: EDITORS,
  texts: overviewTexts,
  icon: IoHomeOutline,
  activeIcon: IoHome,
  pages: { '': OverviewPage },
};
