import { randomUUID } from 'node:crypto';
import { ok } from './client';
import type { TestStack } from './stack';

/** Registers a phone for the person. `pushes` and `inbox` first let all that is due run. */
export async function phoneOf(stack: TestStack, person, platform = 'android') {
  const token = `phone-${randomUUID()}`;
  await ok(person.post('/me/device-tokens', { token, platform }));
  async function list(client, path: string, kind?: string) {
    await stack.catchUp();
    const { items } = await ok(client.get(path));
    return items.filter(
      (item) => !kind || (item.kind ?? item.data.kind) === kind,
    );
  }
  return {
    token,
    /** Oldest first. */
    pushes: (kind?: string) =>
      list(stack.visitor, `/dev/push?token=${token}`, kind),
    /** Newest first. */
    inbox: (kind?: string) => list(person, '/me/notifications?limit=100', kind),
  };
}
