import type { Feature } from '../platform/feature';
import { listFeesRoute, listOffersRoute, setFeeRoute } from './fees';
import { getCardRoute, getMembershipRoute } from './readCard';
import { recordDeskFeeRoute } from './recordDeskFee';
import { remindToRenew } from './remindToRenew';
import { requestMembershipRoute } from './requestMembership';
import { liftRevocationRoute, revokeMembershipRoute } from './revocation';

export const membershipFeature: Feature = {
  routes: [
    listOffersRoute,
    requestMembershipRoute,
    getMembershipRoute,
    getCardRoute,
    listFeesRoute,
    setFeeRoute,
    recordDeskFeeRoute,
    revokeMembershipRoute,
    liftRevocationRoute,
  ],
  sweeps: [remindToRenew],
};
