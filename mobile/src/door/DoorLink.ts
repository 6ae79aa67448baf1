import type { Endpoint } from '@arengo/contract/core';
import { SECOND } from '@arengo/contract/time';
import { isApiError } from '../api/apiError';
import type { CallApi, RequestOf, ResultOf } from '../api/callApi';

/** Leaves an old phone time to store and show its own verdict within a second and a half. */
const LONGEST_WAIT_AT_THE_DOOR = 1200;
const LONGEST_WAIT_BEHIND_THE_SCENES = 30 * SECOND;

/** A refusal is the server's word. Anything else is a fault, which says nothing about the ticket. */
function isRefusal(error: unknown): boolean {
  return isApiError(error) && [401, 403].includes(error.status);
}

/** The way to the server, and whether it is quick enough to keep someone waiting for. */
export class DoorLink {
  isSlow = false;

  constructor(
    private readonly call: CallApi,
    readonly isOnline: () => boolean,
  ) {}

  /** Gives nothing when the server can't answer at once. After one such wait, it stops asking. */
  async quickly<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
  ): Promise<ResultOf<E> | undefined> {
    if (this.isSlow || !this.isOnline()) return undefined;
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), LONGEST_WAIT_AT_THE_DOOR);
    try {
      return await this.call(endpoint, request, { signal: patience.signal });
    } catch (error) {
      if (isRefusal(error)) throw error;
      this.isSlow = true;
      return undefined;
    } finally {
      clearTimeout(timer);
    }
  }

  /** For calls that nobody waits for. A prompt answer shows that the link has recovered. */
  async patiently<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
  ): Promise<ResultOf<E>> {
    const startedAt = performance.now();
    const reply = await this.call(endpoint, request, {
      timeout: LONGEST_WAIT_BEHIND_THE_SCENES,
    });
    if (performance.now() - startedAt < LONGEST_WAIT_AT_THE_DOOR)
      this.isSlow = false;
    return reply;
  }
}
