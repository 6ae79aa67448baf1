import type { Area } from '../Area';

export type PrivacyParams = Record<never, never>;

export const privacyArea: Area<PrivacyParams> = {
  screens: {},
};
