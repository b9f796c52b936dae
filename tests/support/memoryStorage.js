/**
 * Stands in for async-storage. `refuses(kind, key)` makes a "read", a "write" or a "removal"
 * reject, and `delayMs` slows the last two.
 */
export function createMemoryStorage(entries = {}) {
  const items = new Map(Object.entries(entries));

  async function access(kind, key, perform) {
    if (kind !== "read" && storage.delayMs) {
      await new Promise((resolve) => setTimeout(resolve, storage.delayMs));
    }
    if (storage.refuses(kind, key)) throw new Error(`The ${kind} of ${key} failed`);
    return perform();
  }

  const storage = {
    items,
    refuses: () => false,
    delayMs: 0,
    getItem: (key) => access("read", key, () => items.get(key) ?? null),
    setItem: (key, text) => access("write", key, () => void items.set(key, text)),
    removeItem: (key) => access("removal", key, () => void items.delete(key)),
  };
  return storage;
}
