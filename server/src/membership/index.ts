import type { Feature } from '../platform/feature';

export const membershipFeature: Feature = {};
