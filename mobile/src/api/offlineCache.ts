import { storage } from '../helpers/storage';
import { fitWithin } from '../utils/fitWithin';
import { takingTurns } from '../utils/takingTurns';

/**
 * Each shelf drops its own oldest copies, so no amount of browsing can push
 * out the card or a ticket. Sizes are in characters: at three bytes each, a
 * copy stays far below Android's 2 MB a row.
 */
const SHELF_SIZES = { essential: 750_000, browsed: 750_000 };
const COPY_SIZE = 150_000;
const PREFIX = 'saved/';

export type Shelf = keyof typeof SHELF_SIZES;

interface SavedCopy {
  data: unknown;
  receivedAt: number;
}

/** Newest first. */
type ShelfIndex = { key: string; size: number }[];

/** The cache key of a query that is kept offline starts with its shelf. */
export function shelfOf(key: string): Shelf | undefined {
  return (Object.keys(SHELF_SIZES) as Shelf[]).find((shelf) =>
    key.startsWith(`${shelf}/`),
  );
}

// In turn, so that a save cannot land after the clearing that followed it.
// A full or damaged store costs the offline copy, never the live data.
const inTurn = takingTurns();

async function shelve(
  shelf: Shelf,
  key: string,
  copy: SavedCopy,
): Promise<void> {
  const data = fitWithin(copy.data, COPY_SIZE);
  if (data === undefined) return storage.remove(PREFIX + key);

  const earlier = (await storage.read<ShelfIndex>(PREFIX + shelf)) ?? [];
  const index = [
    { key, size: JSON.stringify(data).length },
    ...earlier.filter((entry) => entry.key !== key),
  ];
  let used = 0;
  const kept = index.filter(({ size }) => (used += size) <= SHELF_SIZES[shelf]);
  await storage.remove(
    ...index.slice(kept.length).map((entry) => PREFIX + entry.key),
  );
  await storage.write(PREFIX + shelf, kept);
  await storage.write(PREFIX + key, { ...copy, data });
}

const arrivals = new WeakMap<object, number>();

export const offlineCache = {
  async read(key: string): Promise<SavedCopy | null | void> {
    const copy = await inTurn(() => storage.read<SavedCopy>(PREFIX + key));
    if (copy) arrivals.set(Object(copy.data), copy.receivedAt);
    return copy;
  },

  /** When data that passed through here came from the server. */
  receivedAt: (data: unknown): number | undefined => arrivals.get(Object(data)),

  save(shelf: Shelf, key: string, copy: SavedCopy): Promise<void> {
    arrivals.set(Object(copy.data), copy.receivedAt);
    return inTurn(() => shelve(shelf, key, copy));
  },

  clear: (): Promise<void> =>
    inTurn(async () => storage.remove(...(await storage.keys(PREFIX)))),
};
