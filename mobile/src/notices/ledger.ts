import { storage } from '../helpers/storage';
import { takingTurns } from '../utils/takingTurns';

/** What the phone remembers about the signed-in person's notices. It holds none of their text. */
interface Ledger {
  /** The app has sent the server a device token. */
  hasSentToken?: boolean;
  /** Since when, by the server's clock, it has been up to the phone to show notices. */
  onDutySince?: number;
  /** The keys of the latest messages that the person has been shown. */
  told?: string[];
}

const STORAGE_KEY = 'notices';
const MOST_REMEMBERED = 500;

/**
 * Whatever touches the ledger or the system's notifications takes its turn,
 * so that nothing lands after the sign-out that should have removed it.
 */
export const inTurn = takingTurns();

export const ledger = {
  exists: async (): Promise<boolean> =>
    (await storage.read(STORAGE_KEY)) !== null,

  read: async (): Promise<Ledger> =>
    (await storage.read<Ledger>(STORAGE_KEY)) ?? {},

  update: async (change: Ledger): Promise<void> =>
    storage.write(STORAGE_KEY, { ...(await ledger.read()), ...change }),

  /** Gives those of the keys that were not marked before. */
  async markTold(keys: string[]): Promise<string[]> {
    const { told = [] } = await ledger.read();
    const fresh = keys.filter((key) => !told.includes(key));
    if (fresh.length > 0)
      await ledger.update({
        told: [...fresh, ...told].slice(0, MOST_REMEMBERED),
      });
    return fresh;
  },

  erase: (): Promise<void> => storage.remove(STORAGE_KEY),
};
