import {
  SCANS_PER_BATCH,
  checkIn,
  getDoorList,
  syncScans,
  type DoorCounts,
  type DoorEntry,
  type ScanAnswer,
} from '@arengo/contract/door';
import { randomUUID } from 'expo-crypto';
import { serverClock } from '../api/serverClock';
import { oneAtATime } from '../utils/oneAtATime';
import {
  decideAlone,
  letsIn,
  withOwnScans,
  type Knowledge,
} from './decideAlone';
import type { DoorDesk } from './DoorDesk';
import {
  UNLOADED,
  countsWithOwnScans,
  listStateOf,
  type DoorState,
} from './DoorState';
import { DoorStorage } from './DoorStorage';
import { wasLetIn, type Outcome, type Presented } from './Outcome';
import { RecentScans } from './RecentScans';
import { SavedList } from './SavedList';

// On Android, `localeCompare` builds one of these at every comparison.
const alphabet = new Intl.Collator();

/** One event's door on this phone. The server decides when it can do so at once, and the saved list otherwise. */
export class Door {
  readonly storage: DoorStorage;
  private readonly list: SavedList;
  private readonly recent: RecentScans;
  private readonly loaded: Promise<unknown>;
  private readonly listeners = new Set<() => void>();
  private state = UNLOADED;
  private failure?: unknown;
  private unseenConflicts = 0;

  constructor(
    private readonly eventId: string,
    private readonly desk: DoorDesk,
  ) {
    this.storage = new DoorStorage(eventId);
    this.list = new SavedList(this.storage);
    this.recent = new RecentScans(this.storage);
    this.loaded = Promise.all([
      desk.loaded,
      this.list.load(),
      this.recent.load(),
    ]);
    void this.attempt(async () => {});
  }

  getState = (): DoorState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves only when the scan is stored, on the server or in the queue. */
  async scan(presented: Presented): Promise<Outcome> {
    await this.loaded;
    const { eventId } = this;
    const scanned_at = new Date(serverClock.now()).toISOString();
    const scan = { ...presented, scan_id: randomUUID(), scanned_at };
    // Before asking: while an answer is late, the list may learn of this very check-in.
    const byList = decideAlone(scan, this.knowledge());
    // The server knows nothing yet of a waiting scan, so this one may not overtake it.
    const answer =
      this.desk.queue.of(eventId).length === 0 &&
      (await this.desk.link.quickly(checkIn, {
        params: { id: eventId },
        body: scan,
      }));

    const outcome: Outcome = answer ? { ...answer, scanned_at } : byList;
    if (answer) this.learn(answer);
    else {
      const ticketId = outcome.ticket_id ?? undefined;
      await this.desk.queue.put({
        eventId,
        ticketId,
        scan: { ...scan, shown: outcome.shown },
      });
    }
    this.recent.add(outcome);
    this.afterOwnChange();
    return outcome;
  }

  async undo(scan_id: string): Promise<void> {
    const outcome = this.recent.find(scan_id);
    if (!outcome || !wasLetIn(outcome)) return;
    const { eventId } = this;
    const unsent = this.desk.queue
      .of(eventId)
      .find(({ scan }) => scan.scan_id === scan_id);
    const isConfirmed = !unsent && outcome.result === 'admitted';
    await this.desk.queue.put({
      eventId,
      ticketId: (isConfirmed && outcome.ticket_id) || undefined,
      scan: { ...unsent?.scan, scan_id, undone: true },
    });
    this.freeUndoneTickets();
    this.recent.revise({ scan_id, undone: true });
    this.afterOwnChange();
  }

  /** Searches the saved list, unless the server's matches are given. */
  search(
    typed: string,
    matches = this.list.entries.search(typed),
  ): DoorEntry[] {
    const knowledge = this.knowledge();
    return matches
      .map((entry) => withOwnScans(entry, knowledge))
      .sort((a, b) => alphabet.compare(a.name, b.name));
  }

  takeCounts(counts: DoorCounts): void {
    if (this.list.head) this.list.head.counts = counts;
    this.publish();
  }

  /** How many conflicts the syncs have found with none of this door's screens open. Gives each once. */
  takeUnseenConflicts(): number {
    const count = this.unseenConflicts;
    this.unseenConflicts = 0;
    return count;
  }

  /** Sends the waiting scans. Like `refresh`, it reports a failure through the state. */
  sync = oneAtATime(() =>
    this.attempt(async () => {
      while (this.desk.queue.of(this.eventId).length > 0)
        await this.sendBatch();
    }),
  );

  refresh = oneAtATime(() =>
    this.attempt(async () => {
      do await this.readPage();
      while (this.list.head?.reading);
    }),
  );

  private async sendBatch(): Promise<void> {
    const { queue, link } = this.desk;
    const batch = queue.of(this.eventId).slice(0, SCANS_PER_BATCH);
    const { answers } = await link.patiently(syncScans, {
      params: { id: this.eventId },
      body: { scans: batch.map(({ scan }) => scan) },
    });
    this.failure = undefined;
    const letIn = new Set(
      queue
        .of(this.eventId)
        .filter(letsIn)
        .map(({ scan }) => scan.scan_id),
    );
    for (const answer of answers.filter(({ scan_id }) => letIn.has(scan_id))) {
      this.learn(answer);
      this.recent.revise(answer);
      if (answer.result !== 'admitted' && this.listeners.size === 0)
        this.unseenConflicts += 1;
    }
    await Promise.all([
      this.list.save(),
      this.recent.save(),
      queue.settle(batch),
    ]);
    this.publish();
  }

  private async readPage(): Promise<void> {
    const query = this.list.beginPage();
    this.freeUndoneTickets();
    const page = await this.desk.link.patiently(getDoorList, {
      params: { id: this.eventId },
      query,
    });
    this.failure = undefined;
    this.list.applyPage(page, serverClock.now());
    if (page.items.length > 0)
      await this.desk.makeRoom(this.eventId, this.list.entries.byId.size);
    await this.list.save();
    this.publish();
  }

  private learn({
    result,
    ticket_id,
    checked_in_at,
    checked_in_by_name,
  }: ScanAnswer): void {
    if (!ticket_id || !checked_in_at) return;
    this.list.change(ticket_id, {
      status: 'checked_in',
      checked_in_at,
      checked_in_by_name:
        result === 'admitted' ? this.desk.staffName : checked_in_by_name,
    });
  }

  /** Until an undo arrives, the server goes on listing its ticket as used. */
  private freeUndoneTickets(): void {
    for (const { scan, ticketId } of this.desk.queue.of(this.eventId))
      if (scan.undone && ticketId)
        this.list.change(ticketId, {
          status: 'valid',
          checked_in_at: null,
          checked_in_by_name: null,
        });
  }

  private afterOwnChange(): void {
    this.publish();
    void this.attempt(() =>
      Promise.all([this.list.save(), this.recent.save()]),
    );
    if (this.desk.link.isOnline()) void this.sync();
  }

  private async attempt(work: () => Promise<unknown>): Promise<void> {
    await this.loaded
      .then(work)
      .catch((error: unknown) => (this.failure = error));
    this.publish();
  }

  private knowledge(): Knowledge {
    const { eventId, list, desk } = this;
    return {
      eventId,
      list,
      waiting: desk.queue.of(eventId),
      staffName: desk.staffName,
    };
  }

  private publish(): void {
    const knowledge = this.knowledge();
    const { head } = this.list;
    this.state = {
      isLoaded: true,
      event: head?.event,
      counts: head && countsWithOwnScans(head.counts, knowledge),
      list: listStateOf(head),
      waiting: knowledge.waiting.map(({ scan }) => scan.scan_id),
      recent: this.recent.outcomes,
      isSlow: this.desk.link.isSlow,
      failure: this.failure,
    };
    this.listeners.forEach((listener) => listener());
  }
}
