import {
  languageOf,
  problems,
  REQUEST_PARTS,
  type Endpoint,
  type Problem,
} from '@arengo/contract/core';
import { eventProblems } from '@arengo/contract/events';
import { bookTicket } from '@arengo/contract/tickets';
import type {
  HttpRequest,
  HttpTransport,
} from '../../../mobile/src/services/HttpTransport';
import { Refusal, type Answer } from './answer';

export type Fault = '401' | '409' | '429' | 'timeout';

const LOCKOUT_SECONDS = 15 * 60;

function refusalOf(
  endpoint: Endpoint,
  fault: Fault | undefined,
): Problem | undefined {
  if (fault === '401' && endpoint.access !== 'open')
    return problems.session_invalid;
  if (fault === '409' && endpoint === bookTicket)
    return eventProblems.event_full;
  if (fault === '429' && endpoint.method !== 'GET')
    return problems.too_many_requests;
}

function replyTo(
  request: HttpRequest,
  answers: Answer[],
  fault: Fault | undefined,
): unknown {
  for (const { endpoint, reply } of answers) {
    const route = `${endpoint.method} ${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}`;
    const match = new RegExp(`^${route}$`).exec(
      `${request.method} ${request.path}`,
    );
    if (!match) continue;

    const problem = refusalOf(endpoint, fault);
    if (problem) throw new Refusal(problem);
    const sent = { ...request, params: match.groups };
    const input = REQUEST_PARTS.map((part) => {
      const parsed = endpoint[part]?.safeParse(
        sent[part] ?? request.form ?? {},
      );
      if (parsed?.error) throw new Refusal(problems.invalid_input);
      return [part, parsed?.data];
    });
    return reply(Object.fromEntries(input) as never) ?? {};
  }
  throw new Refusal(problems.not_found);
}

export function fixedTransport(
  answers: Answer[],
  fault?: Fault,
): HttpTransport {
  return {
    async send(request) {
      if (fault === 'timeout')
        await new Promise((_resolve, reject) =>
          setTimeout(() => reject(new Error('Timed out')), request.timeout),
        );
      try {
        // A copy, as over the wire: the store freezes what it is given.
        const body: unknown = JSON.parse(
          JSON.stringify(replyTo(request, answers, fault)),
        );
        return { status: 200, headers: {}, body };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { status, code, ...texts } = error.problem;
        return {
          status,
          headers:
            status === 429 ? { 'retry-after': String(LOCKOUT_SECONDS) } : {},
          body: {
            code,
            message: texts[languageOf(request.headers['Accept-Language'])],
          },
        };
      }
    },
    watchReachability: () => () => {},
  };
}
