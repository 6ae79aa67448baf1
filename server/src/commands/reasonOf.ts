/** The innermost message, which names the host or the file, with no stack trace. */
export function reasonOf(thrown: unknown): string {
  if (thrown instanceof AggregateError) return reasonOf(thrown.errors[0]);
  if (!(thrown instanceof Error)) return String(thrown);
  return thrown.cause ? reasonOf(thrown.cause) : thrown.message;
}
