import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'check-notices';
const MINUTES_BETWEEN_RUNS = 30;

export const backgroundTask = {
  /** Call it as the bundle loads: the system may start the app with no screen. */
  define(work: () => Promise<void>): void {
    defineTask(NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },

  /** The system chooses the moments, and may leave far longer between them. */
  start: (): Promise<void> =>
    registerTaskAsync(NAME, { minimumInterval: MINUTES_BETWEEN_RUNS }),

  stop: (): Promise<void> => unregisterTaskAsync(NAME),
};
