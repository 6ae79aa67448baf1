import type { Clock } from '@arengo/server/platform/clock';
import type { Route } from '@arengo/server/platform/http/route';

/** The iOS app that the stand-ins for Apple's services know. */
export const BUNDLE_ID = 'org.arengo.app';

export interface StandInOptions {
  /** The address that the stack listens on. Only what a phone must open follows it; the rest stays on loopback. */
  host: string;
  /** The server, as people's browsers reach it. */
  publicUrl: string;
  /** The server on loopback, for webhooks. */
  localUrl: string;
  dataDir: string;
  clock: Clock;
}

/** An outside service, played over a real socket so that the server's own client is what runs. */
export interface StandIn {
  /** The settings that point the server at it. */
  settings: Record<string, string>;
  /** Its routes under /dev. */
  routes: Route[];
  reset(): void;
  stop(): Promise<void>;
}
