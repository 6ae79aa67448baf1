import type { Area } from '../Area';

export type SettingsParams = Record<never, never>;

export const settingsArea: Area<SettingsParams> = {
  screens: {},
};
