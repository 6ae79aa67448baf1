import type {
  DoorCounts,
  DoorEntry,
  DoorEvent,
  DoorListPage,
} from '@arengo/contract/door';
import type { DoorStorage } from './DoorStorage';
import { EntryIndex } from './EntryIndex';
import { toEntry, toRow, type ListRow } from './listRows';

const ROWS_PER_PIECE = 200;
const MOST_OUTDATED_ROWS = 2000;

export interface ListHead {
  event: DoorEvent;
  counts: DoorCounts;
  isTooLarge: boolean;
  /** The last reading that reached its end. */
  complete?: { version: string; at: number };
  /** A reading under way, which goes on from here after a loss of signal or a restart. */
  reading?: { version: string; cursor: string };
  rows: number;
}

export type CheckInChange = Pick<
  DoorEntry,
  'status' | 'checked_in_at' | 'checked_in_by_name'
>;

const pieceNames = (rows: number): string[] =>
  Array.from(
    { length: Math.ceil(rows / ROWS_PER_PIECE) },
    (_, piece) => `piece-${piece}`,
  );

export const readHead = (storage: DoorStorage): Promise<ListHead | null> =>
  storage.read('head');

/**
 * An event's door list on the phone. It is stored as a log in small pieces, a
 * later row replacing an earlier one, so a change writes only the last piece.
 */
export class SavedList {
  head?: ListHead;
  entries = new EntryIndex();
  private log: ListRow[] = [];
  private stored = { log: this.log, rows: 0 };
  private saving: Promise<unknown> = Promise.resolve();
  private readonly ownChanges = new Map<string, CheckInChange>();

  constructor(private readonly storage: DoorStorage) {}

  async load(): Promise<void> {
    const head = await readHead(this.storage);
    if (!head) return;
    const pieces = await Promise.all(
      pieceNames(head.rows).map((name) => this.storage.read<ListRow[]>(name)),
    );
    const rows = pieces.flatMap((piece) => piece ?? []);
    const isWhole = rows.length >= head.rows;
    this.head = isWhole
      ? head
      : { ...head, complete: undefined, reading: undefined };
    this.log = rows;
    this.stored = { log: rows, rows: rows.length };
    for (const row of rows) {
      if (typeof row === 'string') this.entries.remove(row);
      else this.entries.put(toEntry(row));
    }
  }

  /** What to ask the server for next. */
  beginPage(): { since?: string; cursor?: string } {
    this.ownChanges.clear();
    return {
      since: this.head?.complete?.version,
      cursor: this.head?.reading?.cursor,
    };
  }

  applyPage(page: DoorListPage, now: number): void {
    const { event, counts, next_cursor: cursor } = page;
    let { complete, reading } = this.head ?? {};
    if (!page.version || (!page.changes_only && !reading)) {
      complete = reading = undefined;
      this.entries = new EntryIndex();
      this.log = [];
    }
    for (const ticketId of page.removed) {
      this.entries.remove(ticketId);
      this.log.push(ticketId);
    }
    // The page may have been read before a scan that this phone has made since.
    for (const entry of page.items) {
      const isIssued = ['valid', 'checked_in'].includes(entry.status);
      const own = isIssued && this.ownChanges.get(entry.ticket_id);
      this.append({ ...entry, ...own });
    }
    if (this.log.length > this.entries.byId.size + MOST_OUTDATED_ROWS)
      this.log = Array.from(this.entries.byId.values(), toRow);

    const version = reading?.version ?? page.version;
    this.head = {
      event,
      counts,
      isTooLarge: !version,
      complete: version && !cursor ? { version, at: now } : complete,
      reading: version && cursor ? { version, cursor } : undefined,
      rows: this.log.length,
    };
  }

  /** Notes what the server has said of a ticket, ahead of the next reading. */
  change(ticketId: string, change: CheckInChange): void {
    this.ownChanges.set(ticketId, change);
    const entry = this.entries.byId.get(ticketId);
    if (entry && entry.status !== change.status)
      this.append({ ...entry, ...change });
  }

  save(): Promise<void> {
    const saved = this.saving.then(() => this.writeUnsaved());
    this.saving = saved.catch(() => {});
    return saved;
  }

  private append(entry: DoorEntry): void {
    this.entries.put(entry);
    this.log.push(toRow(entry));
  }

  /** The head goes last, so that it never claims rows that a crash kept from being written. */
  private async writeUnsaved(): Promise<void> {
    const { head, log, stored } = this;
    if (!head) return;
    const rows = log.length;
    const kept = stored.log === log ? stored.rows : 0;
    const names = pieceNames(rows);
    for (const [piece, name] of names.entries()) {
      const end = Math.min(rows, (piece + 1) * ROWS_PER_PIECE);
      if (end > kept)
        await this.storage.write(name, log.slice(piece * ROWS_PER_PIECE, end));
    }
    await this.storage.write('head', { ...head, rows });
    this.stored = { log, rows };
    await this.storage.remove(pieceNames(stored.rows).slice(names.length));
  }
}
