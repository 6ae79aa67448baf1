import type { Area } from '../Area';

export type MembershipParams = Record<never, never>;

export const membershipArea: Area<MembershipParams> = {
  screens: {},
};
