import type { Area } from './area';
import { auditArea } from './audit';
import { eventsArea } from './events';
import { membershipsArea } from './memberships';
import { movementArea } from './movement';
import { overviewArea } from './overview';
import { paymentsArea } from './payments';
import { peopleArea } from './people';

/** In the order of the menu. The first is where the office opens. */
export const areas: Area[] = [
  overviewArea,
  eventsArea,
  peopleArea,
  membershipsArea,
  paymentsArea,
  movementArea,
  auditArea,
];
