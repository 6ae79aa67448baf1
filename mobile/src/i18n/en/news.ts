export const news = {
  filter: 'Category',
  all: 'All',
  filters: {
    news: 'News',
    statement: 'Statements',
    speech: 'Speeches',
    position: 'Positions',
  },
  categories: {
    news: 'News',
    statement: 'Statement',
    speech: 'Speech',
    position: 'Position',
  },
  emptyTitle: 'Nothing published yet',
  emptyMessage: 'The movement’s news and statements will appear here.',
  emptyCategory: 'There are no posts in this category so far.',
  showAll: 'Show all posts',
};
