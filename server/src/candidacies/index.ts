import type { Feature } from '../platform/feature';

export const candidaciesFeature: Feature = {};
