import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

// Android cannot read a stored value over 2 MB, and a character takes up to three bytes.
const MAX_CACHE_CHARACTERS = 600_000;
const WRITE_THROTTLE_MS = 250;

function getPriority({ meta, state }) {
  return meta?.isEssentialOffline ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Keeps the essential queries, then the most recent ones that fit. */
function selectQueriesToStore(queries) {
  const selectedQueries = [];
  let characterCount = 0;
  for (const query of [...queries].sort((a, b) => getPriority(b) - getPriority(a))) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CACHE_CHARACTERS) continue;
    characterCount += queryLength;
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    selectedQueries.push({ ...query, state });
  }
  return selectedQueries;
}

export function createPersistOptions(accountStorage) {
  return {
    persister: createAsyncStoragePersister({
      storage: accountStorage,
      key: 'queries',
      throttleTime: WRITE_THROTTLE_MS,
      serialize: (client) => ({
        ...client,
        clientState: { mutations: [], queries: selectQueriesToStore(client.clientState.queries) },
      }),
      deserialize: (client) => client,
    }),
    // A pickup ticket must open weeks later without a network.
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop data whose latest refresh failed, just when it is needed.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isMemoryOnly,
    },
  };
}
