import type { NewsCategory } from '@arengo/contract/news';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns';
import { foldedName } from '../platform/database/search';

/** Uploaded ahead of its post, so that the post appears whole. Its id names the stored file. */
export const newsPictures = pgTable('news_pictures', {
  id: uuid().primaryKey(),
  uploaded_at: instant().notNull(),
});

export const newsPosts = pgTable(
  'news_posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    category: text().$type<NewsCategory>().notNull(),
    title: text().notNull(),
    search_key: text()
      .notNull()
      .generatedAlwaysAs(foldedName(sql`title`)),
    body: text().notNull(),
    picture_id: uuid().references(() => newsPictures.id),
    image_url: text().generatedAlwaysAs(
      sql`'/news/pictures/' || picture_id::text`,
    ),
    /** Set when its notification is queued, and never cleared: a post notifies once. */
    important: boolean().notNull().default(false),
    published_at: instant().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index().on(table.published_at, table.id, table.search_key),
    index().on(table.category, table.published_at, table.id),
    index().on(table.picture_id),
  ],
);
export type NewsPostRow = typeof newsPosts.$inferSelect;
