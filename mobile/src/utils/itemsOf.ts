import type { Page } from '@arengo/contract/core';

/** The loaded items of a paged list. One that moved from page to page meanwhile appears once. */
export function itemsOf<Item extends { id: string }>(
  list: { pages: Page<Item>[] } | undefined,
): Item[] {
  const items = list?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
