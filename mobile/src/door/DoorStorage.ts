import { storage } from '../helpers/storage';

const PREFIX = 'door/';

/** What the phone keeps of one event's door. It holds names, so none of it outlives the event or the session. */
export class DoorStorage {
  private isErased = false;

  constructor(private readonly eventId: string) {}

  static async eventIds(): Promise<string[]> {
    const keys = await storage.keys(PREFIX);
    return [...new Set(keys.flatMap((key) => key.split('/')[1] ?? []))];
  }

  static async eraseAll(): Promise<void> {
    await storage.remove(...(await storage.keys(PREFIX)));
  }

  /** The server has all of it, so a part that can't be read counts as missing. */
  read<Value>(part: string): Promise<Value | null> {
    return storage.read<Value>(this.keyOf(part)).catch(() => null);
  }

  /** Does nothing once erased, so that a late reply can't bring the names back. */
  async write(part: string, value: unknown): Promise<void> {
    if (!this.isErased) await storage.write(this.keyOf(part), value);
  }

  remove(parts: string[]): Promise<void> {
    return storage.remove(...parts.map((part) => this.keyOf(part)));
  }

  async erase(): Promise<void> {
    this.isErased = true;
    await storage.remove(...(await storage.keys(this.keyOf(''))));
  }

  private keyOf(part: string): string {
    return `${PREFIX}${this.eventId}/${part}`;
  }
}
