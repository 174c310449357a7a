import assert from 'node:assert/strict';
import { test } from 'node:test';

import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createPersistOptions } from '../../src/queries/cache-persistence.js';
import { createMemoryStorage } from '../doubles/memory-storage.js';

const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

async function saveAndRestore(queryClient) {
  const options = createPersistOptions(createMemoryStorage());
  const restoredClient = createQueryClient();
  await persistQueryClientSave({ ...options, queryClient });
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient;
}

test('data whose latest refresh failed is still stored', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['ticket'], 'DC-7K4M9Q');
  await queryClient.prefetchQuery({
    queryKey: ['ticket'],
    queryFn: () => Promise.reject(new Error('Offline')),
  });

  assert.equal((await saveAndRestore(queryClient)).getQueryData(['ticket']), 'DC-7K4M9Q');
});

test('over the size limit, the oldest list goes and older essential data stays', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryDefaults(['ticket'], { meta: { isEssentialOffline: true } });
  ['ticket', 'older list', 'newer list'].forEach((name, index) =>
    queryClient.setQueryData([name], 'x'.repeat(250_000), { updatedAt: index + 1 }),
  );

  const restoredQueries = (await saveAndRestore(queryClient)).getQueryCache().getAll();
  assert.deepEqual(
    restoredQueries.flatMap(({ queryKey }) => queryKey),
    ['ticket', 'newer list'],
  );
});
