import {
  issuesIn,
  languageOf,
  problems,
  type Language,
} from '@arengo/contract/core';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { Refusal } from '../refusal';

const MOST_FIELDS_REPORTED = 30;

export function requestLanguage(request: FastifyRequest): Language {
  return languageOf(request.headers['accept-language']);
}

/** Tidies and checks one part of a request, or refuses it with the first fault of each field. */
export function parsePart<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  part: string,
  language: Language,
): z.output<Schema> {
  const parsed = schema.safeParse(value ?? {}, issuesIn(language));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues
    .slice(0, MOST_FIELDS_REPORTED)
    .map(({ path, message }) => [path.join('.') || part, message] as const);
  throw new Refusal(problems.invalid_input, {
    fields: Object.fromEntries(faults.reverse()),
  });
}
