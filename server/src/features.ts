import { accountsFeature } from './accounts';
import { appLinksFeature } from './appLinks';
import { auditFeature } from './audit';
import { candidaciesFeature } from './candidacies';
import { communityFeature } from './community';
import { documentsFeature } from './documents';
import { doorFeature } from './door';
import { eventNoticesFeature } from './eventNotices';
import { eventsFeature } from './events';
import { exportsFeature } from './exports';
import { membershipFeature } from './membership';
import { movementFeature } from './movement';
import { newsFeature } from './news';
import { notificationsFeature } from './notifications';
import { overviewFeature } from './overview';
import { paymentsFeature } from './payments';
import { peopleFeature } from './people';
import { privacyFeature } from './privacy';
import { supportFeature } from './support';
import { ticketsFeature } from './tickets';
import { platformFeature } from './platform';
import type { Feature } from './platform/feature';

export const features: Feature[] = [
  platformFeature,
  accountsFeature,
  appLinksFeature,
  auditFeature,
  candidaciesFeature,
  communityFeature,
  documentsFeature,
  doorFeature,
  eventNoticesFeature,
  eventsFeature,
  exportsFeature,
  membershipFeature,
  movementFeature,
  newsFeature,
  notificationsFeature,
  overviewFeature,
  paymentsFeature,
  peopleFeature,
  privacyFeature,
  supportFeature,
  ticketsFeature,
];
