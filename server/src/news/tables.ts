import type { NewsCategory } from '@arengo/contract/news';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';

export const newsPosts = pgTable(
  'news_posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    category: text().$type<NewsCategory>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    image_url: text(),
    published_at: instant().notNull(),
  },
  (table) => [
    index().on(table.published_at, table.id),
    index().on(table.category, table.published_at, table.id),
  ],
);
