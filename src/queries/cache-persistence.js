import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

// Android cannot read a stored value over 2 MB, and a character takes up to three bytes.
const MAX_CACHE_CHARACTERS = 600_000;

function getPriority({ meta, state }) {
  return meta?.isEssentialOffline ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

function trimQuery(query) {
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  // Every stored page would be fetched again at the next launch.
  if (state.data?.pages && !query.meta?.isEssentialOffline) {
    state.data = { pages: state.data.pages.slice(0, 1), pageParams: [null] };
  }
  return { ...query, state };
}

/** Keeps the essential queries, then the most recent ones until the limit is reached. */
function selectQueriesToStore(queries) {
  const selectedQueries = [];
  let characterCount = 0;
  for (const query of queries.map(trimQuery).sort((a, b) => getPriority(b) - getPriority(a))) {
    characterCount += JSON.stringify(query).length;
    if (characterCount > MAX_CACHE_CHARACTERS) break;
    selectedQueries.push(query);
  }
  return selectedQueries;
}

export function createPersistOptions(accountStorage) {
  return {
    persister: createAsyncStoragePersister({
      storage: accountStorage,
      key: 'queries',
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
