import { useQueryClient } from '@tanstack/react-query';

import {
  flattenPages,
  PAYMENT_POLL_INTERVAL_MS,
  useActionMutation,
  useApiMutation,
  useApiQuery,
  useCompleteListQuery,
  useDetailQuery,
  usePagedQuery,
} from './base.js';
import { UNSETTLED_ESIM_STATES, USABLE_ESIM_STATES } from '../../domain/esim.js';
import { useAccount } from '../contexts/auth.js';

const esimKeys = {
  countries: ['esim', 'countries'],
  packages: ['esim', 'packages'],
  orders: ['esim', 'orders'],
  order: (orderId) => ['esim', 'order', orderId],
  activationCode: (orderId) => ['esim', 'activation-code', orderId],
};

function getSecretKey(orderId) {
  return `esim.${orderId}`;
}

function getPollInterval(orders) {
  const isUnsettled = orders.some((order) => UNSETTLED_ESIM_STATES.includes(order?.state));
  return isUnsettled && PAYMENT_POLL_INTERVAL_MS;
}

/** Returns a function that moves an order's activation code to the secure store. */
function useActivationCodeExtractor() {
  const { storage } = useAccount().session;
  return async ({ activationCode, ...order }) => {
    if (USABLE_ESIM_STATES.includes(order.state)) {
      await storage.setSecret(getSecretKey(order.id), activationCode);
    }
    return order;
  };
}

export function useEsimCountries() {
  return useCompleteListQuery({ queryKey: esimKeys.countries, path: '/esim/countries' });
}

export function useEsimPackages(countryCode) {
  return useCompleteListQuery({
    queryKey: [...esimKeys.packages, countryCode],
    path: '/esim/packages',
    params: { countryCode },
  });
}

export function useEsimOrders() {
  return usePagedQuery({
    queryKey: esimKeys.orders,
    path: '/esim/orders',
    mapItem: useActivationCodeExtractor(),
    staleTime: 0,
    refetchInterval: ({ state }) => getPollInterval(flattenPages(state.data)),
    meta: { isEssentialOffline: true },
  });
}

export function useEsimOrder(orderId) {
  const { api } = useAccount();
  const extractActivationCode = useActivationCodeExtractor();
  const path = `/esim/orders/${encodeURIComponent(orderId)}`;
  return useDetailQuery({
    id: orderId,
    listKey: esimKeys.orders,
    queryKey: esimKeys.order(orderId),
    queryFn: ({ signal }) => api.get(path, { signal }).then(extractActivationCode),
    refetchInterval: ({ state }) => !state.error && getPollInterval([state.data]),
  });
}

export function useActivationCode(orderId) {
  const { storage } = useAccount().session;
  return useApiQuery({
    queryKey: esimKeys.activationCode(orderId),
    queryFn: () => storage.getSecret(getSecretKey(orderId)),
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  });
}

function useOrderWriteOptions() {
  const queryClient = useQueryClient();
  return {
    onSuccess: (order) => queryClient.setQueryData(esimKeys.order(order.id), order),
    invalidates: [esimKeys.orders, esimKeys.packages],
  };
}

export function useBuyEsim() {
  const { postOnce } = useAccount().session;
  const extractActivationCode = useActivationCodeExtractor();
  return useApiMutation({
    mutationFn: (input) => postOnce('/esim/orders', input).then(extractActivationCode),
    ...useOrderWriteOptions(),
  });
}

export function useConfirmEsimInstalled(orderId) {
  const { api } = useAccount();
  const extractActivationCode = useActivationCodeExtractor();
  return useActionMutation({
    mutationFn: () => api.post(`/esim/orders/${orderId}/installed`).then(extractActivationCode),
    ...useOrderWriteOptions(),
  });
}
