import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../contexts/auth.js';
import { getErrorMessage } from '../utils/error-message.js';
import { showToast } from '../utils/toast.js';

/** How often a screen asks again while a payment's outcome is unknown. */
export const PAYMENT_POLL_INTERVAL_MS = 3000;

export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Screens stay mounted behind others, so a query subscribes only while its screen has focus. */
export function useApiQuery({ path, ...options }) {
  const { api } = useAccount();
  return useQuery({
    queryFn: ({ signal }) => api.get(path, { signal }),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Reads a cursor-paged list. `data` is the flat array of the items loaded so far. */
export function usePagedQuery({ path, params, mapItem = (item) => item, ...options }) {
  const { api } = useAccount();
  return useInfiniteQuery({
    async queryFn({ pageParam, signal }) {
      const page = await api.get(path, { params: { ...params, cursor: pageParam }, signal });
      return { ...page, items: await Promise.all(page.items.map(mapItem)) };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    subscribed: useIsFocused(),
    ...options,
  });
}

/** Reads every page of a short list, such as the options of a picker. */
export function useCompleteListQuery({ path, params, ...options }) {
  const { api } = useAccount();
  return useApiQuery({
    async queryFn({ signal }) {
      const items = [];
      let cursor = null;
      do {
        const page = await api.get(path, { params: { ...params, cursor }, signal });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
    ...options,
  });
}

/** Reads one record, and shows its row from a cached list until the reply arrives. */
export function useDetailQuery({ id, listKey, ...options }) {
  const queryClient = useQueryClient();
  const findListItem = () =>
    queryClient
      .getQueriesData({ queryKey: listKey })
      .flatMap(([, data]) => flattenPages(data))
      .find((item) => item.id === id);
  return useApiQuery({ initialData: findListItem, staleTime: 0, ...options });
}

/**
 * Runs a write, then invalidates `invalidates`. A refusal invalidates too, because it usually
 * means that the screen was out of date. The caller shows the error.
 */
export function useApiMutation({ invalidates = [], ...options }) {
  const queryClient = useQueryClient();
  return useMutation({
    onSettled: () => invalidates.forEach((queryKey) => queryClient.invalidateQueries({ queryKey })),
    ...options,
  });
}

/** A mutation behind a plain button, with no form to show its error: the error is a toast. */
export function useActionMutation(options) {
  const { t } = useTranslation();
  return useApiMutation({
    onError: (error) => showToast('error', getErrorMessage(error, t)),
    ...options,
  });
}
