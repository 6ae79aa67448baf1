import { getMovement } from '@arengo/contract/movement';
import { baseApi } from './baseApi';
import { query } from './definitions';

export const movementApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    movement: query(build, getMovement, { offline: 'essential' }),
  }),
});

export const { useMovementQuery } = movementApi;
