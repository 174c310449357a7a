import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

// The keychain cannot list its entries, so their keys are recorded under this one.
const INDEX_KEY = 'keys';

const keychain = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** Stores secrets in the keychain or keystore. A browser has neither and uses local storage. */
export function createSecureStore() {
  const store = Platform.OS === 'web' ? AsyncStorage : keychain;
  const runExclusively = pLimit(1);

  async function readKeys() {
    return JSON.parse(await store.getItem(INDEX_KEY)) ?? [];
  }

  async function setItem(key, value) {
    const keys = new Set([...(await readKeys()), key]);
    await store.setItem(INDEX_KEY, JSON.stringify([...keys]));
    await store.setItem(key, value);
  }

  async function clear() {
    for (const key of [...(await readKeys()), INDEX_KEY]) await store.removeItem(key);
  }

  return {
    getItem: (key) => store.getItem(key),
    setItem: (key, value) => runExclusively(setItem, key, value),
    clear: () => runExclusively(clear),
  };
}
