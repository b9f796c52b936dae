/** Stands in for async-storage. Set `rejects` to make writes fail, or `delayMs` to slow them. */
export function createMemoryStorage(entries = {}) {
  const items = new Map(Object.entries(entries));
  const write = async (change) => {
    if (storage.delayMs) await new Promise((resolve) => setTimeout(resolve, storage.delayMs));
    if (storage.rejects) throw new Error("The disk is full");
    change();
  };
  const storage = {
    items,
    rejects: false,
    delayMs: 0,
    getItem: async (key) => items.get(key) ?? null,
    setItem: (key, text) => write(() => items.set(key, text)),
    removeItem: (key) => write(() => items.delete(key)),
  };
  return storage;
}
