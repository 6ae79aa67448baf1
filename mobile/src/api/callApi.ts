import {
  errorSchema,
  fillPath,
  problems,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@arengo/contract/core';
import { MINUTE, SECOND } from '@arengo/contract/time';
import { currentLanguage } from '../i18n';
import { serverLost, serverReached } from '../reducers/connection.reducer';
import { currentToken, refuseToken } from '../reducers/sessionToken';
import type { AppThunk } from '../reducers/store';
import type {
  HttpReply,
  HttpRequest,
  SendOptions,
} from '../services/HttpTransport';
import { problemError, replyError, unreachableError } from './apiError';
import { idempotencyKeys } from './idempotencyKeys';
import { serverClock } from './serverClock';

const TIMEOUTS = { read: 8 * SECOND, write: 20 * SECOND, upload: 5 * MINUTE };
const PROXY_FAILURES = [502, 503, 504];

type PartsOf<E extends Endpoint> = Omit<InputOf<E>, 'query'> &
  Partial<InputOf<E>>;

/** An endpoint's `params`, `query` and `body`; nothing at all where it needs none. */
export type RequestOf<E extends Endpoint> =
  object extends PartsOf<E> ? PartsOf<E> | void : PartsOf<E>;

/** An endpoint that produces a file gives its text. */
export type ResultOf<E extends Endpoint> = E extends { produces: string }
  ? string
  : ReplyOf<E>;

export type CallApi = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: SendOptions,
) => Promise<ResultOf<E>>;

/** A proxy whose server is down, or a Wi-Fi login page, may answer in its place. */
function isFromServer(
  { status, body }: HttpReply,
  { wantsText }: HttpRequest,
): boolean {
  if (PROXY_FAILURES.includes(status))
    return errorSchema.safeParse(body).success;
  return status >= 400 || wantsText || typeof body === 'object';
}

/** Sends one request, and learns from it whether the server is there and what time it keeps. */
function exchange(request: HttpRequest): AppThunk<Promise<HttpReply>> {
  return async (dispatch, getState, { http }) => {
    const reply = await http.send(request).catch(() => null);
    const { isOnline } = getState().connection;
    if (!reply || !isFromServer(reply, request)) {
      if (isOnline && !request.signal?.aborted) dispatch(serverLost());
      throw unreachableError();
    }
    serverClock.learn(reply.headers.date);
    if (!isOnline) dispatch(serverReached());
    return reply;
  };
}

/** Calls an endpoint as whoever is using the app. Rejects with an ApiError. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options: SendOptions = {},
): AppThunk<Promise<ResultOf<E>>> {
  return async (dispatch, getState) => {
    const token = await dispatch(currentToken());
    if (!token && endpoint.access !== 'open')
      throw getState().session.user
        ? unreachableError()
        : problemError(problems.session_invalid);

    const { params, query, body } = (request ?? {}) as Record<string, unknown>;
    const { method } = endpoint;
    const path = fillPath(endpoint.path, params);
    const route = `${method} ${path}`;
    const kind = method === 'GET' ? 'read' : 'write';
    const headers: HttpRequest['headers'] = {
      'Accept-Language': currentLanguage(),
    };
    if (token) headers.Authorization = `Bearer ${token}`;
    if (token && kind === 'write')
      headers['Idempotency-Key'] = idempotencyKeys.take(
        route,
        options.form ?? body,
      );

    const reply = await dispatch(
      exchange({
        method,
        path,
        query,
        body,
        headers,
        wantsText: endpoint.produces !== undefined,
        timeout: TIMEOUTS[options.form ? 'upload' : kind],
        ...options,
      }),
    );
    if (reply.status < 500) idempotencyKeys.settle(route);
    if (token && reply.status === 401) dispatch(refuseToken(token));
    if (reply.status >= 400) throw replyError(reply);
    // A late reply for someone who has left must not reach whoever came next.
    if (token && token !== getState().session.token)
      throw problemError(problems.session_invalid);
    return reply.body as ResultOf<E>;
  };
}
