import { afterAll, beforeAll } from 'vitest';
import { startTestStack, type TestStack, type TestStackOptions } from './stack';

export { clientFor, ok } from './client';
export { onPostgres } from './stack';

/** One stack for the file or `describe` block that calls this. */
export function stackForSuite(options?: TestStackOptions) {
  const stack = {} as TestStack;
  beforeAll(
    async () => void Object.assign(stack, await startTestStack(options)),
  );
  afterAll(() => stack.stop?.());
  return stack;
}
