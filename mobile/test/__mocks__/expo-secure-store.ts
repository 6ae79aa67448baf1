export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = { items: new Map<string, string>(), isLocked: false };

export const getItemAsync = jest.fn(async (key) => {
  if (keychain.isLocked) throw new Error('User interaction is not allowed.');
  return keychain.items.get(key) ?? null;
});
export const setItemAsync = jest.fn(
  async (key, value) => void keychain.items.set(key, value),
);
export const deleteItemAsync = jest.fn(
  async (key) => void keychain.items.delete(key),
);
