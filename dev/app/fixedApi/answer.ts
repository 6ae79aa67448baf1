import {
  problems,
  type Endpoint,
  type Page,
  type ParsedInputOf,
  type Problem,
} from '@arengo/contract/core';
import type { ResultOf } from '../../../mobile/src/api/callApi';

export interface Answer {
  endpoint: Endpoint;
  reply(input: never): unknown;
}

export class Refusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem.code);
  }
}

export function answer<E extends Endpoint>(
  endpoint: E,
  reply: (input: ParsedInputOf<E>) => ResultOf<E>,
): Answer {
  return { endpoint, reply };
}

export function onePage<Item>(items: Item[]): Page<Item> {
  return { items, next_cursor: null };
}

export function byId<Item extends { id: string }>(
  items: Item[],
  id: string,
): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Refusal(problems.not_found);
  return item;
}
