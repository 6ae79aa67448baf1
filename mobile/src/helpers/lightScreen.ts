import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { raiseBrightness } from './brightness';

const TAG = 'code-on-show';

let holders = 0;
let lowerBrightness: (() => Promise<void>) | undefined;
let lastStep: Promise<unknown> = Promise.resolve();

// In turn, or a quick return would take our own brightness for the person's.
// A device may refuse either request, and the code is on show all the same.
function inTurn(requests: () => unknown[]): void {
  lastStep = lastStep.then(() => Promise.allSettled(requests()));
}

/** Keeps the screen bright and awake until every caller has let go. Returns how to. */
export function lightScreen(): () => void {
  if (++holders === 1)
    inTurn(() => [
      activateKeepAwakeAsync(TAG),
      raiseBrightness().then((lower) => (lowerBrightness = lower)),
    ]);
  return () => {
    if (--holders === 0)
      inTurn(() => [deactivateKeepAwake(TAG), lowerBrightness?.()]);
  };
}
