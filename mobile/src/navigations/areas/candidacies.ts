import type { Area } from '../Area';

export type CandidaciesParams = Record<never, never>;

export const candidaciesArea: Area<CandidaciesParams> = {
  screens: {},
};
