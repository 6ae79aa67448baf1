import type { news as english } from '../en/news';

export const news: typeof english = {
  filter: 'Categoria',
  all: 'Tutto',
  filters: {
    news: 'Notizie',
    statement: 'Comunicati',
    speech: 'Interventi',
    position: 'Posizioni',
  },
  categories: {
    news: 'Notizia',
    statement: 'Comunicato',
    speech: 'Intervento',
    position: 'Posizione',
  },
  emptyTitle: 'Ancora nessuna notizia',
  emptyMessage: 'Qui troverai le notizie e i comunicati del movimento.',
  emptyCategory: 'In questa categoria non è stato ancora pubblicato nulla.',
  showAll: 'Mostra tutto',
};
