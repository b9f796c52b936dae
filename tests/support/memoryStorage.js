/** Stands in for async-storage. Set `rejects` to make writes fail. */
export function createMemoryStorage(entries = {}) {
  const items = new Map(Object.entries(entries));
  const write = async (change) => {
    if (storage.rejects) throw new Error("The disk is full");
    change();
  };
  const storage = {
    items,
    rejects: false,
    getItem: async (key) => items.get(key) ?? null,
    setItem: (key, text) => write(() => items.set(key, text)),
    removeItem: (key) => write(() => items.delete(key)),
  };
  return storage;
}
