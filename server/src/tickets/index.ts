import type { Feature } from '../platform/feature';
import { bookTicketRoute } from './bookTicket';
import { cancelTicketRoute } from './cancelTicket';
import { expireHoldsSweep } from './expireHolds';
import { getTicketRoute, listMyTicketsRoute } from './readTickets';
import { forgetSeatRequestsSweep, seatRequestRoutes } from './requestSeat';
import { setRemindersRoute } from './setReminders';

export const ticketsFeature: Feature = {
  routes: [
    bookTicketRoute,
    listMyTicketsRoute,
    getTicketRoute,
    cancelTicketRoute,
    setRemindersRoute,
    ...seatRequestRoutes,
  ],
  sweeps: [expireHoldsSweep, forgetSeatRequestsSweep],
};
