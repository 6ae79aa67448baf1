import type { DoorStorage } from './DoorStorage';
import type { Outcome } from './Outcome';

const MOST_KEPT = 50;

/** This phone's last results at one event, latest first. */
export class RecentScans {
  outcomes: Outcome[] = [];

  constructor(private readonly storage: DoorStorage) {}

  async load(): Promise<void> {
    this.outcomes = (await this.storage.read<Outcome[]>('recent')) ?? [];
  }

  find(scanId: string): Outcome | undefined {
    return this.outcomes.find(({ scan_id }) => scan_id === scanId);
  }

  add(outcome: Outcome): void {
    this.outcomes = [outcome, ...this.outcomes].slice(0, MOST_KEPT);
  }

  revise(change: Partial<Outcome> & Pick<Outcome, 'scan_id'>): void {
    this.outcomes = this.outcomes.map((outcome) =>
      outcome.scan_id === change.scan_id ? { ...outcome, ...change } : outcome,
    );
  }

  async save(): Promise<void> {
    if (this.outcomes.length > 0)
      await this.storage.write('recent', this.outcomes);
  }
}
