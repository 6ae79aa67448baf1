import { useEffect, useRef, useState } from 'react';
import { messageOf } from '../api/apiError';
import { downloadFile, type ServedFile } from '../api/downloadFile';
import { useAppDispatch } from './useStore';

export interface FileDownload {
  /** Does nothing while the download is under way. */
  open(): void;
  cancel(): void;
  /** From 0 to 1 while the download is under way. */
  progress: number | undefined;
  /** Why the last try failed, ready to show. */
  error: string | undefined;
}

// The system shows one file at a time, so a new download ends the one before.
let latest: AbortController | undefined;

function takeTurn(): AbortController {
  latest?.abort();
  latest = new AbortController();
  return latest;
}

/** Downloads a file and opens it outside the app. Leaving the screen cancels it. */
export function useDownload(file: ServedFile): FileDownload {
  const dispatch = useAppDispatch();
  const running = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<number>();
  const [error, setError] = useState<string>();

  useEffect(() => () => running.current?.abort(), []);

  async function open(): Promise<void> {
    if (running.current) return;
    running.current = takeTurn();
    const { signal } = running.current;
    setError(undefined);
    setProgress(0);
    try {
      await dispatch(
        downloadFile(file, {
          signal,
          onProgress: (done) =>
            running.current?.signal === signal && setProgress(done),
        }),
      );
    } catch (failure) {
      if (!signal.aborted) setError(messageOf(failure));
    }
    running.current = undefined;
    setProgress(undefined);
  }

  return {
    open: () => void open(),
    cancel: () => running.current?.abort(),
    progress,
    error,
  };
}
