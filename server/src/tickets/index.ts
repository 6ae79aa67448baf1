import type { Feature } from '../platform/feature';

export const ticketsFeature: Feature = {};
