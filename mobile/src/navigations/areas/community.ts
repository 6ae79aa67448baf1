import type { Area } from '../Area';

export type CommunityParams = Record<never, never>;

export const communityArea: Area<CommunityParams> = {
  screens: {},
};
