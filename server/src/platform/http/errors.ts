import { problems, type ErrorBody } from '@arengo/contract/core';
import { SECOND } from '@arengo/contract/time';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isPersonGone } from '../database/violations';
import { Refusal } from '../refusal';
import { requestLanguage } from './parse';

/** Anything but a refusal or a malformed request is our fault, and is logged. */
export function asRefusal(thrown: unknown, request: FastifyRequest): Refusal {
  if (thrown instanceof Refusal) return thrown;
  if (isPersonGone(thrown)) return new Refusal(problems.not_found);
  const status = (thrown as Partial<FastifyError>).statusCode ?? 500;
  if (status === 413) return new Refusal(problems.request_too_large);
  if (status < 500)
    return new Refusal({ ...problems.unreadable_request, status });
  request.log.error(
    { err: thrown, route: `${request.method} ${request.routeOptions.url}` },
    'request failed',
  );
  return new Refusal(problems.server_fault);
}

export function sendError(
  thrown: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { problem, details } = asRefusal(thrown, request);
  const language = requestLanguage(request);
  const body: ErrorBody = { code: problem.code, message: problem[language] };
  if (details.fields) {
    body.fields = Object.fromEntries(
      Object.entries(details.fields).map(([name, text]) => [
        name,
        typeof text === 'string' ? text : text[language],
      ]),
    );
  }
  if (details.retryAfterMs !== undefined)
    reply.header(
      'retry-after',
      Math.max(1, Math.ceil(details.retryAfterMs / SECOND)),
    );
  void reply.status(problem.status).type('application/json').send(body);
}
