import { getMovement } from '@arengo/contract/movement';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { readMovement } from './readMovement';

export const movementFeature: Feature = {
  routes: [route(getMovement, readMovement)],
};
