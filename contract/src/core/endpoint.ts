import type { z } from 'zod';
import type { Access } from './roles';
import type { UploadRules } from './uploads';

/** One route, declared once for the server, its clients and the OpenAPI page. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Paths under /admin also need a back-office session. */
  path: string;
  summary: string;
  /** Left out, the route needs a signed-in person. */
  access?: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  upload?: UploadRules;
  /** Only the fields named here leave the server. Left out, the reply is `{}`. */
  reply?: z.ZodType;
  /** The media type of a reply that is a file and not JSON. */
  produces?: string;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export const REQUEST_PARTS = ['params', 'query', 'body'] as const;
type PartOf<E> = keyof E & (typeof REQUEST_PARTS)[number];

/** What a client sends. */
export type InputOf<E extends Endpoint> = {
  [Part in PartOf<E>]: z.input<E[Part]>;
};

/** The same, tidied and checked, as the server's handler gets it. */
export type ParsedInputOf<E extends Endpoint> = {
  [Part in PartOf<E>]: z.output<E[Part]>;
};

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : void;

export function fillPath(path: string, params: unknown = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
}
