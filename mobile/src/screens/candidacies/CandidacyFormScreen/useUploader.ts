import {
  MOST_ATTACHMENTS,
  candidacyProblems,
  type AttachmentKind,
} from '@arengo/contract/candidacies';
import { uploadProblems } from '@arengo/contract/core';
import { useState } from 'react';
import { isApiError, messageOf, problemError } from '../../../api/apiError';
import { baseApi } from '../../../api/baseApi';
import { useAddAttachmentMutation } from '../../../api/candidacies.api';
import { discardCopy } from '../../../helpers/photoLibrary';
import { useAppDispatch } from '../../../hooks/useStore';
import type { LocalFile } from '../../../services/HttpTransport';

export type Picker = () => Promise<LocalFile | null>;

/** A file on its way, or one that did not get there. */
export interface Upload {
  kind: AttachmentKind;
  progress?: number;
  error?: string;
  /** Left out where the same file would only be refused again. */
  retry?: () => void;
  /** Stops it, or clears its failure. */
  drop: () => void;
}

export interface Uploader {
  upload: Upload | undefined;
  /** From the opening of the picker until the server has answered. */
  isBusy: boolean;
  add(kind: AttachmentKind, pick: Picker): void;
}

interface Options {
  attachedCount: number;
  onPicking(): void;
  /** Creates the draft if there is none yet. */
  candidacyId(): Promise<string>;
}

function isRefusedForGood(error: unknown): boolean {
  return (
    isApiError(error) &&
    [400, 413, 415].includes(error.status) &&
    error.code !== uploadProblems.upload_broken.code
  );
}

/** Attaches files, one at a time. */
export function useUploader({
  attachedCount,
  onPicking,
  candidacyId,
}: Options): Uploader {
  const dispatch = useAppDispatch();
  const [addAttachment] = useAddAttachmentMutation();
  const [upload, setUpload] = useState<Upload>();
  const [isPicking, setPicking] = useState(false);

  async function send(kind: AttachmentKind, file: LocalFile): Promise<void> {
    const attempt = new AbortController();
    const { signal } = attempt;
    function drop(): void {
      attempt.abort();
      setUpload(undefined);
      discardCopy(file.uri);
    }
    function show(state: Partial<Upload>): void {
      if (!signal.aborted) setUpload({ kind, drop, ...state });
    }

    show({ progress: 0 });
    try {
      const id = await candidacyId();
      if (signal.aborted) return;
      const request = addAttachment({
        params: { id },
        form: { kind, file },
        onProgress: (progress) => show({ progress }),
      });
      signal.onabort = () => {
        request.abort();
        // It may have arrived all the same.
        dispatch(baseApi.util.invalidateTags(['Candidacy']));
      };
      await request.unwrap().finally(() => (signal.onabort = null));
      drop();
    } catch (error) {
      show({
        error: messageOf(error),
        retry: isRefusedForGood(error)
          ? undefined
          : () => void send(kind, file),
      });
      // A late report of progress must not hide the failure.
      attempt.abort();
    }
  }

  async function add(kind: AttachmentKind, pick: Picker): Promise<void> {
    setPicking(true);
    try {
      if (attachedCount >= MOST_ATTACHMENTS)
        throw problemError(candidacyProblems.too_many_files);
      onPicking();
      const file = await pick();
      if (!file) return;
      upload?.drop();
      void send(kind, file);
    } catch (error) {
      upload?.drop();
      setUpload({
        kind,
        error: messageOf(error),
        drop: () => setUpload(undefined),
      });
    } finally {
      setPicking(false);
    }
  }

  return {
    upload,
    isBusy: isPicking || upload?.progress !== undefined,
    add: (kind, pick) => void add(kind, pick),
  };
}
