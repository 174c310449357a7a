import { useState } from 'react';

import { useAccount } from '../contexts/auth.js';

/** Like useState, but the value survives a restart and is wiped at sign-out. */
export function useStoredState(storageKey, defaultValue) {
  const { storage } = useAccount().session;
  const readValue = () => storage.getItem(storageKey) ?? defaultValue;
  const [value, setValue] = useState(readValue);

  function storeValue(update) {
    const nextValue = typeof update === 'function' ? update(readValue()) : update;
    setValue(nextValue);
    if (nextValue === defaultValue) storage.removeItem(storageKey);
    else storage.setItem(storageKey, nextValue);
  }

  return [value, storeValue];
}
