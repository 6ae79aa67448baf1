import type { Page } from '@arengo/contract/core';

interface Pages {
  pages: Page<unknown>[];
  pageParams: unknown[];
}

const MOST_PAGES = 5;

function isPages(data: unknown): data is Pages {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function firstPages({ pages, pageParams }: Pages, count: number): Pages {
  return {
    pages: pages.slice(0, count),
    pageParams: pageParams.slice(0, count),
  };
}

function shorten(list: Pages): Pages | undefined {
  if (list.pages.length > 1) return firstPages(list, list.pages.length - 1);
  const items = list.pages[0]?.items ?? [];
  if (items.length < 2) return undefined;
  // The page's cursor would now skip the items cut off.
  return {
    ...list,
    pages: [
      {
        ...list.pages[0],
        items: items.slice(0, items.length / 2),
        next_cursor: null,
      },
    ],
  };
}

/** The data, or the start of a paged list, within so many characters of JSON. */
export function fitWithin(data: unknown, size: number): unknown {
  const fits = (value: unknown): boolean =>
    JSON.stringify(value).length <= size;
  if (!isPages(data)) return fits(data) ? data : undefined;

  let list: Pages | undefined = firstPages(data, MOST_PAGES);
  while (list && !fits(list)) list = shorten(list);
  return list;
}
