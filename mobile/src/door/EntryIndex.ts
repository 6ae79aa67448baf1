import {
  MOST_NAME_MATCHES,
  foldName,
  mentionsReference,
  searchWords,
  type DoorEntry,
} from '@arengo/contract/door';
import {
  LIVE_TICKET_STATUSES,
  ticketReference,
} from '@arengo/contract/tickets';

const countOf = (entry?: DoorEntry): number =>
  Number(entry?.status === 'checked_in');

/** A door list in memory, where finding a code costs the same at any size. */
export class EntryIndex {
  readonly byId = new Map<string, DoorEntry>();
  checkedIn = 0;
  private readonly idsByHash = new Map<string, string[]>();
  private readonly foldedNames = new WeakMap<DoorEntry, string>();

  put(entry: DoorEntry): void {
    this.checkedIn += countOf(entry) - countOf(this.byId.get(entry.ticket_id));
    this.byId.set(entry.ticket_id, entry);
    for (const hash of entry.hashes) {
      const ids = this.idsByHash.get(hash) ?? [];
      if (!ids.includes(entry.ticket_id))
        this.idsByHash.set(hash, [...ids, entry.ticket_id]);
    }
  }

  remove(ticketId: string): void {
    this.checkedIn -= countOf(this.byId.get(ticketId));
    this.byId.delete(ticketId);
  }

  /** A card is on all its holder's tickets, of which the live one counts. */
  withHash(hash: string): DoorEntry | undefined {
    const entries = (this.idsByHash.get(hash) ?? []).flatMap(
      (id) => this.byId.get(id) ?? [],
    );
    return (
      entries.find(({ status }) => LIVE_TICKET_STATUSES.includes(status)) ??
      entries[0]
    );
  }

  search(typed: string): DoorEntry[] {
    const words = searchWords(typed);
    const matches: DoorEntry[] = [];
    if (words.length === 0) return matches;
    const withReferences = mentionsReference(typed);
    for (const entry of this.byId.values()) {
      const reference = withReferences ? ticketReference(entry.ticket_id) : '';
      const key = `${this.foldedNameOf(entry)}#${reference.toLowerCase()}`;
      if (words.every((word) => key.includes(word))) matches.push(entry);
      if (matches.length === MOST_NAME_MATCHES) break;
    }
    return matches;
  }

  private foldedNameOf(entry: DoorEntry): string {
    const name = this.foldedNames.get(entry) ?? foldName(entry.name);
    this.foldedNames.set(entry, name);
    return name;
  }
}
