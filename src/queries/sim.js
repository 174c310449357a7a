import { useQueryClient } from '@tanstack/react-query';

import {
  PAYMENT_POLL_INTERVAL_MS,
  useActionMutation,
  useApiMutation,
  useApiQuery,
  useCompleteListQuery,
  useDetailQuery,
  usePagedQuery,
} from './base.js';
import { useAccount } from '../contexts/auth.js';
import { deletePhotoFile } from '../services/photo-files.js';
import { convertToUploadJpeg } from '../services/photos.js';

const simKeys = {
  all: ['sim'],
  carriers: ['sim', 'carriers'],
  planLists: ['sim', 'plans'],
  plan: (planId) => ['sim', 'plan', planId],
  pickupPoints: ['sim', 'pickup-points'],
  latestApplication: ['sim', 'latest-application'],
};

export function useCarriers() {
  return useCompleteListQuery({ queryKey: simKeys.carriers, path: '/sim/carriers' });
}

export function usePlans(carrierId) {
  return usePagedQuery({
    queryKey: [...simKeys.planLists, carrierId],
    path: '/sim/plans',
    params: { carrierId },
  });
}

export function usePlan(planId) {
  return useDetailQuery({
    id: planId,
    listKey: simKeys.planLists,
    queryKey: simKeys.plan(planId),
    path: `/sim/plans/${encodeURIComponent(planId)}`,
  });
}

export function usePickupPoints() {
  return useCompleteListQuery({ queryKey: simKeys.pickupPoints, path: '/sim/pickup-points' });
}

/** `data` is the user's most recent application, or null when they have none. */
export function useLatestSimApplication() {
  const { api } = useAccount();
  return useApiQuery({
    queryKey: simKeys.latestApplication,
    async queryFn({ signal }) {
      const { items } = await api.get('/sim/applications', { signal });
      return items[0] ?? null;
    },
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.state === 'pending_payment' && PAYMENT_POLL_INTERVAL_MS,
    meta: { isEssentialOffline: true },
  });
}

export function useScanCard() {
  const { api } = useAccount();
  return useApiMutation({
    async mutationFn(photoUri) {
      const jpegUri = await convertToUploadJpeg(photoUri);
      try {
        return await api.uploadPhoto('/sim/scan', jpegUri);
      } finally {
        deletePhotoFile(jpegUri);
      }
    },
  });
}

function useApplicationWriteOptions() {
  const queryClient = useQueryClient();
  return {
    onSuccess: (application) => queryClient.setQueryData(simKeys.latestApplication, application),
    invalidates: [simKeys.all],
  };
}

export function useSubmitSimApplication() {
  const { postOnce } = useAccount().session;
  const queryClient = useQueryClient();
  return useApiMutation({
    // The request's id is stored, so it must not be the body, which holds the ID number.
    mutationFn: (input) => postOnce('/sim/applications', input, `sim/${input.planId}`),
    // Awaited, so that a declined application has left the cache before the form sees the error.
    onError: (error) =>
      !error.isTransient && queryClient.refetchQueries({ queryKey: simKeys.latestApplication }),
    ...useApplicationWriteOptions(),
  });
}

export function useCancelSimApplication(applicationId) {
  const { api } = useAccount();
  return useApiMutation({
    mutationFn: () => api.post(`/sim/applications/${applicationId}/cancel`),
    ...useApplicationWriteOptions(),
  });
}

export function useConfirmSimReceived(applicationId) {
  const { api } = useAccount();
  return useActionMutation({
    mutationFn: () => api.post(`/sim/applications/${applicationId}/received`),
    ...useApplicationWriteOptions(),
  });
}
