import { focusManager, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { createPersistOptions } from './cache-persistence.js';
import { useAccount } from '../contexts/auth.js';

const DEFAULT_OPTIONS = {
  queries: {
    staleTime: 10_000,
    gcTime: Infinity,
    retry: (failureCount, error) => error.isTransient && failureCount < 1,
  },
  // In the default mode, a mutation made offline is paused and replayed on reconnect.
  mutations: { networkMode: 'always', gcTime: 0 },
};

/** Gives each session a cache of its own, so that no data passes from one account to the next. */
export function QueryProvider({ children }) {
  const { session } = useAccount();
  const { client, persistOptions } = useMemo(
    () => ({
      client: new QueryClient({ defaultOptions: DEFAULT_OPTIONS }),
      persistOptions: createPersistOptions(session?.storage),
    }),
    [session],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistOptions}
      onSuccess={() => client.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
