import { TransparencyScreen } from '../../screens/documents/TransparencyScreen/TransparencyScreen';
import type { Area } from '../Area';

export type DocumentsParams = { Transparency: undefined };

export const documentsArea: Area<DocumentsParams> = {
  screens: {
    Transparency: {
      component: TransparencyScreen,
      path: 'transparency',
      access: 'open',
    },
  },
  more: [
    {
      group: 'movement',
      icon: 'document-text-outline',
      label: 'documents.title',
      screen: 'Transparency',
    },
  ],
};
