import type { Feature } from '../platform/feature';

export const doorFeature: Feature = {};
