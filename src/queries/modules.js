import { useQueries, useQuery } from '@tanstack/react-query';

// Outlives the per-account query cache, so that signing in does not reload a screen's code.
const exportsByModuleName = new Map();

function getModuleQueryOptions({ name, load }) {
  return {
    queryKey: ['modules', name],
    async queryFn() {
      exportsByModuleName.set(name, await load());
      return exportsByModuleName.get(name);
    },
    initialData: () => exportsByModuleName.get(name),
    staleTime: 'static',
    networkMode: 'offlineFirst',
    structuralSharing: false,
    meta: { isMemoryOnly: true },
  };
}

/** Loads code as a query, which gives it the same loading, offline and retry states as data. */
export function useModuleQuery(lazyModule) {
  return useQuery(getModuleQueryOptions(lazyModule));
}

/** Fetches modules once the first screen is up, so that they open at once, and offline. */
export function usePreloadedModules(lazyModules) {
  useQueries({
    queries: lazyModules.map((lazyModule) => ({
      ...getModuleQueryOptions(lazyModule),
      notifyOnChangeProps: [],
    })),
  });
}
