import { useRef, useState } from 'react';
import { showError } from '../helpers/toast';

/** Runs an action once at a time, and shows a failure that it does not handle itself. */
export function useBusy(
  action: () => unknown,
): [run: () => void, isBusy: boolean] {
  const [isBusy, setBusy] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isRunning = useRef(false);

  const run = (): void => {
    if (isRunning.current) return;
    const result = action();
    if (typeof result !== 'object' || result === null || !('then' in result))
      return;
    isRunning.current = true;
    setBusy(true);
    Promise.resolve(result)
      .catch(showError)
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  };
  return [run, isBusy];
}
