import type { Feature } from '../platform/feature';

export const communityFeature: Feature = {};
