export const documents = {
  title: 'Transparency',
  types: {
    statute: 'Statute',
    financial_statement: 'Financial statements',
    publication: 'Publications',
  },
  downloading: 'Downloading',
  progress: '{{percent}}% · Tap to cancel',
  emptyTitle: 'No documents yet',
  emptyMessage: 'The statute, the accounts and publications will appear here.',
};
