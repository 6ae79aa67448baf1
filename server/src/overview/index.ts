import { getMemberCounts, getWaiting } from '@arengo/contract/overview';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { countMembers } from './countMembers';
import { countWaiting } from './countWaiting';

export const overviewFeature: Feature = {
  routes: [
    route(getMemberCounts, countMembers),
    route(getWaiting, countWaiting),
  ],
};
