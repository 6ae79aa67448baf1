import type { Feature } from '../platform/feature';
import { deleteMyAccountRoute, deletePersonRoute } from './deleteAccount';
import { exportMyDataRoute, exportPersonRoute } from './exportData';

export const privacyFeature: Feature = {
  routes: [
    exportMyDataRoute,
    deleteMyAccountRoute,
    exportPersonRoute,
    deletePersonRoute,
  ],
};
