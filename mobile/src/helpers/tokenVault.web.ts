import { storage } from './storage';

const KEY = 'session-token';

export const tokenVault = {
  read: (): Promise<string | null> => storage.read<string>(KEY),
  write: (token: string): Promise<void> => storage.write(KEY, token),
  remove: (): Promise<void> => storage.remove(KEY),
};
