import type { Area } from '../Area';

export type AccountsParams = Record<never, never>;

export const accountsArea: Area<AccountsParams> = {
  screens: {},
};
