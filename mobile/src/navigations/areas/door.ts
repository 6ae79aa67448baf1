import type { Area } from '../Area';

export type DoorParams = Record<never, never>;

export const doorArea: Area<DoorParams> = {
  screens: {},
};
