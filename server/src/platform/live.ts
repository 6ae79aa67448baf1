import { sql } from 'drizzle-orm';
import { EventEmitter } from 'node:events';
import type { PgBoss } from 'pg-boss';
import type { Db } from './database/connection';

/** A statement may also notify this channel itself, with `{"topics": [...], "message": ...}`. */
export const LIVE_CHANNEL = 'arengo_live';

/** Emitted when the link to the database came back: messages were lost meanwhile. */
export const LIVE_GAP = 'gap';

// A notification holds 8,000 bytes. This leaves half of them for the message.
const TOPICS_PER_NOTIFICATION = 70;

/** Small messages between all server processes, over LISTEN/NOTIFY. */
export interface Live {
  /** Given a transaction, it is delivered when that commits. Send ids, not texts. */
  publish(db: Db, topics: string[], message?: object): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe<Message>(
    topic: string,
    listener: (message: Message) => void,
  ): () => void;
}

export async function connectLive(
  boss: PgBoss,
): Promise<Live & { close(): Promise<void> }> {
  const listeners = new EventEmitter().setMaxListeners(0);
  // The queue's driver already keeps a listening connection alive.
  const link = await boss.getDb().listen?.(
    LIVE_CHANNEL,
    (payload) => {
      const { topics, message } = JSON.parse(payload) as {
        topics: string[];
        message: unknown;
      };
      for (const topic of topics) listeners.emit(topic, message);
    },
    () => listeners.emit(LIVE_GAP),
  );

  return {
    async publish(db, topics, message) {
      const payloads = [];
      for (
        let from = 0;
        from < topics.length;
        from += TOPICS_PER_NOTIFICATION
      ) {
        payloads.push(
          JSON.stringify({
            topics: topics.slice(from, from + TOPICS_PER_NOTIFICATION),
            message,
          }),
        );
      }
      if (payloads.length === 0) return;
      await db.execute(
        sql`select pg_notify(${LIVE_CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) as payload`,
      );
    },
    subscribe(topic, listener) {
      listeners.on(topic, listener);
      return () => listeners.off(topic, listener);
    },
    close: async () => link?.close(),
  };
}
