import type { Area } from './area';
import { auditArea } from './audit';
import { documentsArea } from './documents';
import { eventsArea } from './events';
import { membershipsArea } from './memberships';
import { movementArea } from './movement';
import { newsArea } from './news';
import { overviewArea } from './overview';
import { paymentsArea } from './payments';
import { peopleArea } from './people';
import { supportArea } from './support';

/** In the order of the menu. The first is where the office opens. */
export const areas: Area[] = [
  overviewArea,
  eventsArea,
  newsArea,
  documentsArea,
  peopleArea,
  membershipsArea,
  paymentsArea,
  supportArea,
  movementArea,
  auditArea,
];
