const KEY_PREFIX = 'account/';

async function listAccountKeys(storage) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

export async function clearAccountStorage({ storage, secureStore }) {
  await secureStore.clear();
  await storage.multiRemove(await listAccountKeys(storage));
}

/**
 * Loads the signed-in account's stored values, so that screens can read them synchronously.
 * After `close`, writes are dropped: a request in flight at sign-out must leave nothing behind.
 */
export async function openAccountStorage({ storage, secureStore }) {
  const jsonByKey = new Map(await storage.multiGet(await listAccountKeys(storage)));
  let isClosed = false;

  return {
    getItem: (key) => JSON.parse(jsonByKey.get(KEY_PREFIX + key) ?? 'null'),
    async setItem(key, value) {
      if (isClosed) return;
      const json = JSON.stringify(value);
      jsonByKey.set(KEY_PREFIX + key, json);
      await storage.setItem(KEY_PREFIX + key, json);
    },
    async removeItem(key) {
      if (isClosed) return;
      jsonByKey.delete(KEY_PREFIX + key);
      await storage.removeItem(KEY_PREFIX + key);
    },
    getSecret: (key) => secureStore.getItem(key),
    async setSecret(key, value) {
      if (!isClosed) await secureStore.setItem(key, value);
    },
    close() {
      isClosed = true;
    },
  };
}
