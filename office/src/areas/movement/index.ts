import { ADMINS } from '@arengo/contract/core';
import { IoFlag, IoFlagOutline } from 'react-icons/io5';
import type { Area } from '../area';
import { MovementPage } from './MovementPage';
import { movementTexts } from './texts';

export const movementArea: Area = {
  name: 'movement',
  access: ADMINS,
  texts: movementTexts,
  icon: IoFlagOutline,
  activeIcon: IoFlag,
  pages: { '': MovementPage },
};
