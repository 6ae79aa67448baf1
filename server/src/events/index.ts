import type { Feature } from '../platform/feature';
import { getEventCalendarRoute } from './calendarEntry';
import { cancelEventRoute } from './cancelEvent';
import { createEventRoute } from './createEvent';
import {
  getEventRoutes,
  listEditedEventsRoute,
  listEventsRoute,
} from './readEvents';
import { updateEventRoute } from './updateEvent';

export const eventsFeature: Feature = {
  routes: [
    listEventsRoute,
    listEditedEventsRoute,
    ...getEventRoutes,
    getEventCalendarRoute,
    createEventRoute,
    updateEventRoute,
    cancelEventRoute,
  ],
};
