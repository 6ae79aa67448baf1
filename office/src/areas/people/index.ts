import { ADMINS } from '@arengo/contract/core';
import { IoPeople, IoPeopleOutline } from 'react-icons/io5';
import type { Area } from '../area';
import { PeoplePage } from './PeoplePage';
import { PersonPage } from './PersonPage';
import { peopleTexts } from './texts';

export const peopleArea: Area = {
  name: 'people',
  access: ADMINS,
  texts: peopleTexts,
  icon: IoPeopleOutline,
  activeIcon: IoPeople,
  pages: { '': PeoplePage, ':id': PersonPage },
};
