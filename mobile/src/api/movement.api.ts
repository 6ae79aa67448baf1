import { getMovement } from '@arengo/contract/movement';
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
