import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  title: 'Trasparenza',
  types: {
    statute: 'Statuto',
    financial_statement: 'Bilanci',
    publication: 'Pubblicazioni',
  },
  downloading: 'Download in corso',
  progress: '{{percent}}% · Tocca per annullare',
  emptyTitle: 'Ancora nessun documento',
  emptyMessage: 'Qui troverai lo statuto, i bilanci e le pubblicazioni.',
};
