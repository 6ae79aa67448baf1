import { errorSchema, type Endpoint } from '@arengo/contract/core';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

const jsonSchema = (schema: z.ZodType): object =>
  z.toJSONSchema(schema, { target: 'openapi-3.0', io: 'input' });

/** Feeds the OpenAPI page, and the serialiser that drops fields a reply does not declare. */
export function describeEndpoint({
  summary,
  path,
  access,
  params,
  query,
  body,
  upload,
  reply,
  produces,
}: Endpoint): FastifySchema {
  const success = produces
    ? {
        content: {
          [produces]: { schema: { type: 'string', format: 'binary' } },
        },
      }
    : jsonSchema(reply ?? z.object({}));
  return {
    summary,
    tags: path.split('/').slice(1, 2),
    security: access === 'open' ? [] : [{ session: [] }],
    ...(typeof access === 'object' && {
      description: `Roles: ${access.join(', ')}.`,
    }),
    ...(params && { params: jsonSchema(params) }),
    ...(query && { querystring: jsonSchema(query) }),
    ...(body && { body: jsonSchema(body) }),
    ...(upload && {
      consumes: ['multipart/form-data'],
      body: jsonSchema(z.object({ ...upload.fields?.shape, file: z.file() })),
    }),
    response: { 200: { description: 'Done', ...success } },
  };
}

const ERROR_RESPONSE = {
  description: 'Refused or failed',
  ...jsonSchema(errorSchema),
};

export function withErrorResponse(schema: FastifySchema = {}): FastifySchema {
  return {
    ...schema,
    response: { ...(schema.response as object), default: ERROR_RESPONSE },
  };
}
