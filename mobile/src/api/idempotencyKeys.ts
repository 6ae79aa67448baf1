import { randomUUID } from 'expo-crypto';

const unanswered = new Map<string, { content: string; key: string }>();

/**
 * A write keeps its key until the server has answered it, so sending the same
 * thing again after a lost reply is recognised as the same write.
 */
export const idempotencyKeys = {
  take(route: string, payload: unknown): string {
    const content = JSON.stringify(payload ?? null);
    const earlier = unanswered.get(route);
    const key = earlier?.content === content ? earlier.key : randomUUID();
    unanswered.set(route, { content, key });
    return key;
  },

  settle(route: string): void {
    unanswered.delete(route);
  },

  forgetAll(): void {
    unanswered.clear();
  },
};
