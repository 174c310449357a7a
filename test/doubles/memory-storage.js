/** Implements the app's account storage in memory. */
export function createMemoryStorage() {
  const jsonByKey = new Map();
  return {
    getItem: (key) => JSON.parse(jsonByKey.get(key) ?? 'null'),
    setItem: async (key, value) => jsonByKey.set(key, JSON.stringify(value)),
    removeItem: async (key) => jsonByKey.delete(key),
  };
}
