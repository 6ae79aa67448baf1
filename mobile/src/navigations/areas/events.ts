import { EventDetailScreen } from '../../screens/events/EventDetailScreen/EventDetailScreen';
import { EventsScreen } from '../../screens/events/EventsScreen/EventsScreen';
import { NextEventPanel } from '../../screens/events/NextEventPanel';
import { TicketKeeper } from '../../screens/events/TicketKeeper';
import { TicketScreen } from '../../screens/events/TicketScreen/TicketScreen';
import type { Area } from '../Area';

export type EventsParams = {
  EventDetail: { id: string };
  Ticket: { id: string };
};

export const eventsArea: Area<EventsParams> = {
  tabs: { Events: EventsScreen },
  screens: {
    EventDetail: {
      component: EventDetailScreen,
      path: 'events/:id',
      access: 'open',
    },
    Ticket: { component: TicketScreen, path: 'tickets/:id' },
  },
  homePanel: NextEventPanel,
  background: TicketKeeper,
};
