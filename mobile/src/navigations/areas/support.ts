import type { Area } from '../Area';

export type SupportParams = Record<never, never>;

export const supportArea: Area<SupportParams> = {
  screens: {},
};
