import type { Feature } from '../platform/feature';
import { listFeesRoute, listOffersRoute, setFeeRoute } from './fees';
import { getCardRoute } from './readCard';
import { recordDeskFeeRoute } from './recordDeskFee';
import { requestMembershipRoute } from './requestMembership';
import { liftRevocationRoute, revokeMembershipRoute } from './revocation';

export const membershipFeature: Feature = {
  routes: [
    listOffersRoute,
    requestMembershipRoute,
    getCardRoute,
    listFeesRoute,
    setFeeRoute,
    recordDeskFeeRoute,
    revokeMembershipRoute,
    liftRevocationRoute,
  ],
};
