import { DEFAULT_TIME_ZONE, getMovement } from '@arengo/contract/movement';
import type { RootState } from '../reducers/store';
import { baseApi } from './baseApi';
import { query } from './definitions';

export const movementApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    movement: query(build, getMovement, {
      offline: 'essential',
      provides: ['Movement'],
    }),
  }),
});

export const { useMovementQuery } = movementApi;

const selectMovement = movementApi.endpoints.movement.select();

export function selectTimeZone(state: RootState): string {
  return selectMovement(state).data?.time_zone ?? DEFAULT_TIME_ZONE;
}
