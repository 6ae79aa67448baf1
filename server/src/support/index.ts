import type { Feature } from '../platform/feature';
import { answerAtDeskRoutes } from './answerAtDesk';
import { mailReply } from './mailReply';
import { readDeskRoutes } from './readDesk';
import { readOwnTicketsRoutes } from './readOwnTickets';
import { writeToTeamRoutes } from './writeToTeam';

export const supportFeature: Feature = {
  routes: [
    ...readOwnTicketsRoutes,
    ...writeToTeamRoutes,
    ...readDeskRoutes,
    ...answerAtDeskRoutes,
  ],
  jobs: [mailReply],
};
