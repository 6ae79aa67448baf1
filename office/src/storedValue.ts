export interface StoredValue {
  get(): string | null;
  set(value: string | null): void;
  /** Hears of changes made in this tab and in any other. */
  subscribe(listener: () => void): () => void;
}

export function storedValue(name: string): StoredValue {
  const key = `arengo.office.${name}`;
  return {
    get: () => localStorage.getItem(key),
    set(value) {
      if (value === null) localStorage.removeItem(key);
      else localStorage.setItem(key, value);
      // The browser tells only the other tabs.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    subscribe(listener) {
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
  };
}
