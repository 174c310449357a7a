import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from './services.js';

/** Feeds the device's connectivity to react-query, whose state the whole app then reads. */
export function NetworkProvider({ children }) {
  const { networkMonitor } = useServices();
  useEffect(() => onlineManager.setEventListener(networkMonitor.subscribe), [networkMonitor]);
  return children;
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
