import { fillPath, type Endpoint } from '@arengo/contract/core';
import { serverUrl } from '../helpers/links';
import type { Download, SharedFile } from '../helpers/SharedFile';
import { shareFile } from '../helpers/shareFile';
import { currentToken, refuseToken } from '../reducers/sessionToken';
import type { AppThunk } from '../reducers/store';
import { replyError, unreachableError } from './apiError';

/** A file that one of the server's routes gives. */
export interface ServedFile extends Pick<SharedFile, 'title' | 'type'> {
  endpoint: Endpoint;
  params?: object;
}

/** The phones' downloader tells a refusal's status only in its message. */
function refusedStatusOf(error: unknown): number {
  return Number(/status\D{1,6}(\d{3})/.exec(String(error))?.[1]);
}

/** Fetches the file and hands it to the system. Rejects with an ApiError. */
export function downloadFile(
  { endpoint, params, title, type }: ServedFile,
  options: Pick<Download, 'signal' | 'onProgress'> = {},
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const token =
      endpoint.access === 'open' ? null : await dispatch(currentToken());
    const content: Download = {
      ...options,
      url: serverUrl(fillPath(endpoint.path, params)),
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    };
    try {
      await shareFile({ title, type, content });
    } catch (error) {
      const status = refusedStatusOf(error);
      if (token && status === 401) dispatch(refuseToken(token));
      throw status
        ? replyError({ status, headers: {}, body: null })
        : unreachableError();
    }
  };
}
