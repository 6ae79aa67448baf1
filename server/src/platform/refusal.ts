import { problems, type Localized, type Problem } from '@arengo/contract/core';

interface RefusalDetails {
  /** What to show under each field of the form. */
  fields?: Record<string, Localized | string>;
  retryAfterMs?: number;
}

/** Thrown to answer a request with a known problem. It rolls back the transaction around it. */
export class Refusal extends Error {
  constructor(
    readonly problem: Problem,
    readonly details: RefusalDetails = {},
  ) {
    super(problem.code);
  }
}

export function invalidField(name: string, text: Localized): Refusal {
  return new Refusal(problems.invalid_input, { fields: { [name]: text } });
}

/** The first row, or a 404. Someone else's record answers the same. */
export function found<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal(problems.not_found);
  return row;
}
