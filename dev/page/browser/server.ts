import { SECOND } from '@arengo/contract/time';

/** A GET, or a POST when there is a body. */
export async function ask<Reply>(
  path: string,
  { body, token }: { body?: object; token?: string } = {},
): Promise<Reply> {
  const response = await fetch(path, {
    method: body ? 'POST' : 'GET',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.message);
  return reply;
}

/** Goes on after a failure, so that the page outlives a restart of the stack. */
export function keepAsking(step: () => Promise<void>): void {
  void step()
    .catch(console.warn)
    .then(() => setTimeout(() => keepAsking(step), SECOND));
}
