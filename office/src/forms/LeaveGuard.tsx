import type { ReactNode } from 'react';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router-dom';
import { DiscardSheet } from './DiscardSheet';

/** While it is mounted, leaving the page asks first. After saving, leave with `replace`, which it lets through. */
export function LeaveGuard(): ReactNode {
  const blocker = useBlocker(
    ({ historyAction }) => historyAction !== NavigationType.Replace,
  );
  useBeforeUnload((unload) => unload.preventDefault());
  return (
    blocker.state === 'blocked' && (
      <DiscardSheet onStay={blocker.reset} onDiscard={blocker.proceed} />
    )
  );
}
