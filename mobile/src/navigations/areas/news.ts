import { HomeScreen } from '../../screens/news/HomeScreen/HomeScreen';
import { NewsDetailScreen } from '../../screens/news/NewsDetailScreen/NewsDetailScreen';
import type { Area } from '../Area';

export type NewsParams = {
  NewsDetail: { id: string };
};

export const newsArea: Area<NewsParams> = {
  tabs: { Home: HomeScreen },
  screens: {
    NewsDetail: {
      component: NewsDetailScreen,
      path: 'news/:id',
      access: 'open',
    },
  },
};
