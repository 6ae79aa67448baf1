import { getEditedMovement, getMovement } from '@arengo/contract/movement';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { readMovement } from './readMovement';
import { updateMovementRoute } from './updateMovement';

export const movementFeature: Feature = {
  routes: [
    route(getMovement, readMovement),
    route(getEditedMovement, readMovement),
    updateMovementRoute,
  ],
};
