import type { QueuedScan } from '@arengo/contract/door';
import { storage } from '../helpers/storage';

// iOS keeps all small values in one file that it rewrites whole, so scans are stored in groups.
const SCANS_PER_PIECE = 50;

/** It names nobody, which is why it may stay on the phone after sign-out. */
export interface WaitingScan {
  eventId: string;
  scan: QueuedScan;
  /** The ticket that the saved list found for it, or that its undoing frees. */
  ticketId?: string;
}

interface Placed extends WaitingScan {
  place: number;
}

const pieceOf = ({ place }: Placed): number =>
  Math.floor(place / SCANS_PER_PIECE);

/** One account's scans that the server has not confirmed, oldest first. */
export class ScanQueue {
  private scans: Placed[] = [];
  private readonly prefix: string;

  constructor(userId: string) {
    this.prefix = `door-queue/${userId}/`;
  }

  async load(): Promise<void> {
    const keys = await storage.keys(this.prefix);
    const pieces = await Promise.all(
      keys.map((key) => storage.read<Placed[]>(key)),
    );
    this.scans = pieces
      .flatMap((piece) => piece ?? [])
      .sort((a, b) => a.place - b.place);
  }

  eventIds(): string[] {
    return [...new Set(this.scans.map(({ eventId }) => eventId))];
  }

  of(eventId: string): WaitingScan[] {
    return this.scans.filter((waiting) => waiting.eventId === eventId);
  }

  /** Adds a scan, or replaces it in its place. If it can't be stored, it is not queued either. */
  async put(waiting: WaitingScan): Promise<void> {
    const before = this.scans.find(
      ({ scan }) => scan.scan_id === waiting.scan.scan_id,
    );
    const placed = {
      ...waiting,
      place: before?.place ?? (this.scans.at(-1)?.place ?? -1) + 1,
    };
    if (before) this.scans[this.scans.indexOf(before)] = placed;
    else this.scans.push(placed);
    try {
      await this.writePiece(pieceOf(placed));
    } catch (error) {
      this.scans = this.scans.flatMap((other) =>
        other === placed ? (before ?? []) : other,
      );
      throw error;
    }
  }

  /** Drops exactly what was sent: a scan undone on the way is a new object, and stays. */
  async settle(sent: WaitingScan[]): Promise<void> {
    const pieces = new Set(
      this.scans.filter((waiting) => sent.includes(waiting)).map(pieceOf),
    );
    this.scans = this.scans.filter((waiting) => !sent.includes(waiting));
    for (const piece of pieces) await this.writePiece(piece);
  }

  private writePiece(piece: number): Promise<void> {
    const scans = this.scans.filter((waiting) => pieceOf(waiting) === piece);
    const key = this.prefix + piece;
    return scans.length > 0 ? storage.write(key, scans) : storage.remove(key);
  }
}
