import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_SCOPE } from './storageScope';

/** JSON values that outlive a restart. Not for secrets. */
export const storage = {
  async read<Value>(key: string): Promise<Value | null> {
    const text = await AsyncStorage.getItem(STORAGE_SCOPE + key);
    return text === null ? null : (JSON.parse(text) as Value);
  },

  write(key: string, value: unknown): Promise<void> {
    return AsyncStorage.setItem(STORAGE_SCOPE + key, JSON.stringify(value));
  },

  async remove(...keys: string[]): Promise<void> {
    if (keys.length > 0)
      await AsyncStorage.multiRemove(keys.map((key) => STORAGE_SCOPE + key));
  },

  async keys(prefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(STORAGE_SCOPE + prefix))
      .map((key) => key.slice(STORAGE_SCOPE.length));
  },
};
