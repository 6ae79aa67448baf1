import { EDITORS } from '@arengo/contract/core';
import { IoCalendar, IoCalendarOutline } from 'react-icons/io5';
import type { Area } from '../area';
import { EditEventPage } from './EditEventPage';
import { EventListPage } from './EventListPage';
import { EventPage } from './EventPage';
import { NewEventPage } from './NewEventPage';
import { eventTexts } from './texts';

export const eventsArea: Area = {
  name: 'events',
  access: EDITORS,
  texts: eventTexts,
  icon: IoCalendarOutline,
  activeIcon: IoCalendar,
  pages: {
    '': EventListPage,
    new: NewEventPage,
    ':id': EventPage,
    ':id/edit': EditEventPage,
  },
};
