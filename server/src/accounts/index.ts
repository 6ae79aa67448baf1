import type { Feature } from '../platform/feature';
import { getMeRoute, updateMeRoute } from './profile';
import { signOutRoute } from './signOut';

export const accountsFeature: Feature = {
  routes: [getMeRoute, updateMeRoute, signOutRoute],
};
