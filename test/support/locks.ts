import { expect } from 'vitest';
import type { TestStack } from './stack';

async function waitingForLocks(stack: TestStack) {
  const [{ waiting }] = await stack.query`
    select count(*)::int as waiting from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return waiting;
}

/** Keeps `first` uncommitted until the calls have queued behind it, in order, and `last` has run. Gives their replies. */
export async function queueBehind(
  stack: TestStack,
  first,
  calls: (() => Promise<unknown>)[],
  last?,
) {
  const replies = [];
  await stack.context.db.transaction(async (tx) => {
    await first(tx);
    for (const call of calls) {
      replies.push(call());
      await expect
        .poll(() => waitingForLocks(stack))
        .toBeGreaterThanOrEqual(replies.length);
    }
    await last?.(tx);
  });
  return Promise.all(replies);
}
