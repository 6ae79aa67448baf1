import { MINUTE } from '@arengo/contract/time';
import { serverClock } from '../api/serverClock';
import { storage } from './storage';

const KEY = 'awaited-code';
const WORTH_RESUMING_FOR = 30 * MINUTE;

export type CodeRequest = { email: string } & (
  | { purpose: 'signIn' | 'reset' }
  | { purpose: 'verify'; registration_id: string; username: string }
);
export type AwaitedCode = CodeRequest & { sentAt: number };

/** Which code the person went to fetch. An old phone may close the app while they read their mail. */
export const awaitedCode = {
  remember(request: CodeRequest): Promise<void> {
    return storage.write(KEY, { ...request, sentAt: serverClock.now() });
  },

  async recall(): Promise<AwaitedCode | null> {
    const awaited = await storage.read<AwaitedCode>(KEY);
    if (!awaited || serverClock.now() - awaited.sentAt < WORTH_RESUMING_FOR)
      return awaited;
    await storage.remove(KEY);
    return null;
  },

  forget: (): Promise<void> => storage.remove(KEY),
};
