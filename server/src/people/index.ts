import type { Feature } from '../platform/feature';
import { changeRolesRoute } from './changeRoles';
import { correctPersonRoute } from './correctPerson';
import { listAttendeesRoute } from './listAttendees';
import { listMembershipsRoute } from './listMemberships';
import { listPaymentsRoute } from './listPayments';
import { listPeopleRoute } from './listPeople';
import { getPersonRoute } from './readPerson';

export const peopleFeature: Feature = {
  routes: [
    listPeopleRoute,
    getPersonRoute,
    correctPersonRoute,
    changeRolesRoute,
    listAttendeesRoute,
    listMembershipsRoute,
    listPaymentsRoute,
  ],
};
