import {
  REQUEST_PARTS,
  type Endpoint,
  type Language,
  type ParsedInputOf,
  type ReplyOf,
} from '@arengo/contract/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { v5 as namedUuid } from 'uuid';
import type { Context } from '../context';
import type { Caller } from './access';
import { describeEndpoint } from './describe';
import { parsePart, requestLanguage } from './parse';

export type Route = (http: FastifyInstance, context: Context) => void;

/** A reply as a handler may give it: rows hold Dates where the wire has text. */
export type Sendable<Value> = Value extends string
  ? string extends Value
    ? string | Date
    : Value
  : Value extends object
    ? { [Key in keyof Value]: Sendable<Value[Key]> }
    : Value;

export type Call<E extends Endpoint> = ParsedInputOf<E> & {
  caller: E extends { access: 'open' } ? undefined : Caller;
  language: Language;
  /**
   * The id for the record that this request creates. A repeat with the same
   * Idempotency-Key gets the same id, so the second insert finds the first.
   */
  newId(): string;
  request: FastifyRequest;
  reply: FastifyReply;
};

export type Answer<E extends Endpoint> = Promise<
  E extends { produces: string }
    ? Readable | Buffer | string
    : Sendable<ReplyOf<E>>
>;

export type Handler<E extends Endpoint> = (
  context: Context,
  call: Call<E>,
) => Answer<E>;

function idFor(request: FastifyRequest): string {
  const key = request.headers['idempotency-key'];
  return key && request.caller
    ? namedUuid(
        `${request.caller.id} ${request.url} ${String(key)}`,
        namedUuid.URL,
      )
    : randomUUID();
}

export function route<E extends Endpoint>(
  endpoint: E,
  handler: Handler<NoInfer<E>>,
): Route {
  return (http, context) =>
    http.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { access: endpoint.access },
      schema: describeEndpoint(endpoint),
      async handler(request, reply) {
        const language = requestLanguage(request);
        const call: Record<string, unknown> = {
          caller: request.caller,
          language,
          newId: () => idFor(request),
          request,
          reply,
        };
        for (const part of REQUEST_PARTS) {
          const schema = endpoint[part];
          if (schema)
            call[part] = parsePart(schema, request[part], part, language);
        }
        if (endpoint.produces) reply.type(endpoint.produces);
        return (await handler(context, call as Call<E>)) ?? {};
      },
    });
}
