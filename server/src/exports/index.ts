import type { Feature } from '../platform/feature';
import { exportAttendeesRoute } from './exportAttendees';
import { exportMembersRoute } from './exportMembers';
import { exportPaymentsRoute } from './exportPayments';

export const exportsFeature: Feature = {
  routes: [exportMembersRoute, exportAttendeesRoute, exportPaymentsRoute],
};
