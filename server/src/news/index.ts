import type { Feature } from '../platform/feature';
import { getNewsPostRoute, listNewsRoute } from './readNews';

export const newsFeature: Feature = {
  routes: [listNewsRoute, getNewsPostRoute],
};
