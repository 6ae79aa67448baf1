import { EDITORS } from '@arengo/contract/core';
import { IoDocumentText, IoDocumentTextOutline } from 'react-icons/io5';
import type { Area } from '../area';
import { DocumentsPage } from './DocumentsPage';
import { documentTexts } from './texts';

export const documentsArea: Area = {
  name: 'documents',
  access: EDITORS,
  texts: documentTexts,
  icon: IoDocumentTextOutline,
  activeIcon: IoDocumentText,
  pages: { '': DocumentsPage },
};
