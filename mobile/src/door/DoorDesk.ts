import type { User } from '@arengo/contract/accounts';
import { DOOR_LIST_ROOM, doorClosesAt } from '@arengo/contract/door';
import { serverClock } from '../api/serverClock';
import { Door } from './Door';
import type { DoorLink } from './DoorLink';
import { DoorStorage } from './DoorStorage';
import { readHead, type ListHead } from './SavedList';
import { ScanQueue } from './ScanQueue';

/** One staff member's doors on this phone, from sign-in to sign-out. */
export class DoorDesk {
  readonly staffName: string;
  readonly queue: ScanQueue;
  readonly loaded: Promise<void>;
  private readonly doors = new Map<string, Door>();

  constructor(
    staff: User,
    readonly link: DoorLink,
  ) {
    this.staffName = staff.first_name;
    this.queue = new ScanQueue(staff.id);
    this.loaded = this.queue.load();
  }

  door(eventId: string): Door {
    const door = this.doors.get(eventId) ?? new Door(eventId, this);
    this.doors.set(eventId, door);
    return door;
  }

  /** Freshest first. */
  async savedLists(): Promise<ListHead[]> {
    const heads = await Promise.all(
      (await DoorStorage.eventIds()).map((id) => readHead(new DoorStorage(id))),
    );
    return heads
      .filter((head) => head !== null)
      .sort((a, b) => (b.complete?.at ?? 0) - (a.complete?.at ?? 0));
  }

  async syncAll(
    onConflicts: (eventId: string, count: number) => void,
  ): Promise<void> {
    await this.loaded;
    for (const eventId of this.queue.eventIds()) {
      const door = this.door(eventId);
      await door.sync();
      const count = door.takeUnseenConflicts();
      if (count > 0) onConflicts(eventId, count);
    }
  }

  async forgetPastEvents(): Promise<void> {
    await this.loaded;
    for (const eventId of await DoorStorage.eventIds()) {
      const head = await readHead(new DoorStorage(eventId));
      // Where no list ever arrived, the event's end is not known.
      const isNeeded = head
        ? doorClosesAt(head.event).getTime() > serverClock.now()
        : this.doors.has(eventId) || this.queue.of(eventId).length > 0;
      if (!isNeeded) await this.forget(eventId);
    }
  }

  /** All lists share the room of one, and the stalest give way to the one in use. */
  async makeRoom(eventId: string, entries: number): Promise<void> {
    let taken = entries;
    for (const { event, rows } of await this.savedLists()) {
      if (event.id === eventId) continue;
      if (taken + rows > DOOR_LIST_ROOM) await this.forget(event.id);
      else taken += rows;
    }
  }

  /** Leaves only the queue. */
  async close(): Promise<void> {
    await Promise.all(
      [...this.doors.keys()].map((eventId) => this.forget(eventId)),
    );
  }

  private forget(eventId: string): Promise<void> {
    const storage =
      this.doors.get(eventId)?.storage ?? new DoorStorage(eventId);
    this.doors.delete(eventId);
    return storage.erase();
  }
}
