import type { KeyValueStorage } from "@/lib/storage/stored-format";

/** An in-memory AsyncStorage. Opening a store on the same instance again simulates a restart. */
export function createMemoryStorage(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  const storage: KeyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
  return { ...storage, values };
}
