import type { Context } from './context';

/**
 * Acts on whatever has fallen due in our own rows, so a missed run catches up.
 * Every server runs every sweep: claim rows with `skip locked` or a guarded update.
 */
export interface Sweep {
  name: string;
  everyMs: number;
  /** A live topic on which it runs without waiting for its turn. */
  wakesOn?: string;
  /** May return how many rows it acted on. It runs again at once until that is none. */
  run(context: Context): Promise<number | void>;
}

export interface Sweeper {
  start(): void;
  /** Runs every sweep to its end, and says whether any found work. */
  sweepAll(): Promise<boolean>;
  stop(): Promise<void>;
}

export function createSweeper(context: Context, sweeps: Sweep[]): Sweeper {
  const running = new Map<Sweep, Promise<boolean>>();
  let timers: NodeJS.Timeout[] = [];
  let stopped = false;

  async function runToEnd(sweep: Sweep): Promise<boolean> {
    let foundWork = false;
    try {
      while (!stopped && (await sweep.run(context))) foundWork = true;
    } catch (err) {
      context.log.error({ err, sweep: sweep.name }, 'sweep failed');
    }
    return foundWork;
  }

  function runOrJoin(sweep: Sweep): Promise<boolean> {
    const run =
      running.get(sweep) ??
      runToEnd(sweep).finally(() => running.delete(sweep));
    running.set(sweep, run);
    return run;
  }

  async function sweepAll(): Promise<boolean> {
    let foundWork = false;
    for (const sweep of sweeps) {
      // A run under way may have read the clock before it moved.
      if (await running.get(sweep)) foundWork = true;
      if (await runOrJoin(sweep)) foundWork = true;
    }
    return foundWork;
  }

  return {
    start() {
      timers = sweeps.map((sweep) =>
        setInterval(() => void runOrJoin(sweep), sweep.everyMs),
      );
      for (const sweep of sweeps)
        if (sweep.wakesOn)
          context.live.subscribe(sweep.wakesOn, () => void runOrJoin(sweep));
      void sweepAll();
    },
    sweepAll,
    async stop() {
      stopped = true;
      timers.forEach(clearInterval);
      await Promise.all(running.values());
    },
  };
}
