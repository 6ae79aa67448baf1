import type { Area } from '../Area';

export type DocumentsParams = Record<never, never>;

export const documentsArea: Area<DocumentsParams> = {
  screens: {},
};
