import { EDITORS } from '@arengo/contract/core';
import { IoNewspaper, IoNewspaperOutline } from 'react-icons/io5';
import type { Area } from '../area';
import { EditPostPage } from './EditPostPage';
import { NewPostPage } from './NewPostPage';
import { PostListPage } from './PostListPage';
import { PostPage } from './PostPage';
import { newsTexts } from './texts';

export const newsArea: Area = {
  name: 'news',
  access: EDITORS,
  texts: newsTexts,
  icon: IoNewspaperOutline,
  activeIcon: IoNewspaper,
  pages: {
    '': PostListPage,
    new: NewPostPage,
    ':id': PostPage,
    ':id/edit': EditPostPage,
  },
};
