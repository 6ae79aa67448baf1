import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// Background tasks run while the phone is locked, and backups must not carry it.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenVault = {
  /** Rejects while the keychain is locked, which is not the same as holding no token. */
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string): Promise<void> =>
    SecureStore.setItemAsync(KEY, token, OPTIONS),
  remove: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
