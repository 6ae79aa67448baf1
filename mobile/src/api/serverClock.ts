import { SECOND } from '@arengo/contract/time';
import { storage } from '../helpers/storage';

const STORAGE_KEY = 'clock-offset';
// The Date header counts whole seconds and arrives late, so smaller shifts are noise.
const TOLERANCE = 3 * SECOND;

let offset = 0;
const listeners = new Set<() => void>();

/** The server's time, which holds and expiries follow whatever the phone's clock says. */
export const serverClock = {
  now: (): number => Date.now() + offset,

  getOffset: (): number => offset,

  fromPhoneTime: (time: number): number => time + offset,

  toPhoneTime: (time: number): number => time - offset,

  learn(dateHeader: string | undefined): void {
    const seen = Date.parse(dateHeader ?? '') + SECOND / 2 - Date.now();
    if (Number.isNaN(seen) || Math.abs(seen - offset) < TOLERANCE) return;
    offset = seen;
    listeners.forEach((listener) => listener());
    storage.write(STORAGE_KEY, offset).catch(console.warn);
  },

  async restore(): Promise<void> {
    offset = (await storage.read<number>(STORAGE_KEY)) ?? 0;
  },

  onShift(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
