import {
  fillPath,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@arengo/contract/core';
import { MINUTE, SECOND } from '@arengo/contract/time';
import { currentLanguage } from '../i18n/language';
import { storedValue } from '../storedValue';
import { ApiError, errorOf } from './ApiError';
import { noteServerTime } from './serverClock';

const TIMEOUT_MS = 30 * SECOND;
const UPLOAD_TIMEOUT_MS = 5 * MINUTE;

export const sessionToken = storedValue('token');

interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  /** Makes the request an upload, with `body` as its text fields. */
  file?: File;
}

interface RequestOptions {
  idempotencyKey?: string;
  /** Left out, the office's own session. */
  token?: string | null;
  signal?: AbortSignal;
}

function lostCall(): never {
  throw new ApiError();
}

function addressOf(path: string, { params, query }: RequestParts): URL {
  const address = new URL(fillPath(path, params), window.location.origin);
  for (const [name, value] of Object.entries(query ?? {})) {
    if (value !== undefined && value !== '')
      address.searchParams.set(name, String(value));
  }
  return address;
}

function bodyOf({ body, file }: RequestParts): BodyInit {
  if (!file) return JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {}))
    form.append(name, String(value));
  form.append('file', file);
  return form;
}

async function request(
  { method, path }: Pick<Endpoint, 'method' | 'path'>,
  parts: RequestParts,
  { idempotencyKey, token = sessionToken.get(), signal }: RequestOptions = {},
): Promise<Response> {
  const response = await fetch(addressOf(path, parts), {
    method,
    signal,
    body: bodyOf(parts),
    headers: {
      'accept-language': currentLanguage(),
      ...(token && { authorization: `Bearer ${token}` }),
      ...(parts.body !== undefined &&
        !parts.file && { 'content-type': 'application/json' }),
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    },
  }).catch(lostCall);
  noteServerTime(response.headers.get('date'));
  if (response.ok) return response;
  // A late answer about an old session must not end the one that replaced it.
  if (response.status === 401 && token === sessionToken.get())
    sessionToken.set(null);
  throw await errorOf(response);
}

export async function requestJson<Reply>(
  route: Pick<Endpoint, 'method' | 'path'>,
  parts: RequestParts,
  options?: RequestOptions,
): Promise<Reply> {
  const signal = AbortSignal.timeout(
    parts.file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
  );
  const response = await request(route, parts, { ...options, signal });
  return response.json().catch(lostCall);
}

export const call: <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: RequestOptions,
) => Promise<ReplyOf<E>> = requestJson;

/** Saves a file only once all of it has arrived, so that a broken line leaves no half list. */
export async function download<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  fileName: string,
): Promise<void> {
  const response = await request(endpoint, input);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob().catch(lostCall));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
