import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation, useDetailQuery, usePagedQuery } from './base.js';
import { useAccount } from '../contexts/auth.js';

export const jobKeys = {
  all: ['jobs'],
  lists: ['jobs', 'list'],
  detail: (jobId) => ['jobs', 'detail', jobId],
};

export function useJobs({ areas, jobTypes, minPay }) {
  const params = { area: areas.join(',') || null, jobType: jobTypes.join(',') || null, minPay };
  return usePagedQuery({ queryKey: [...jobKeys.lists, params], path: '/jobs', params });
}

export function useMyJobs() {
  return usePagedQuery({ queryKey: [...jobKeys.lists, 'mine'], path: '/me/jobs', staleTime: 0 });
}

export function useJob(jobId) {
  return useDetailQuery({
    id: jobId,
    listKey: jobKeys.lists,
    queryKey: jobKeys.detail(jobId),
    path: `/jobs/${encodeURIComponent(jobId)}`,
  });
}

/** Creates a post, or changes the one with `jobId`. */
export function useSaveJob(jobId) {
  const { api, postOnce } = useAccount().session;
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (input) => (jobId ? api.patch(`/jobs/${jobId}`, input) : postOnce('/jobs', input)),
    onSuccess: (job) => queryClient.setQueryData(jobKeys.detail(job.id), job),
    invalidates: [jobKeys.all],
  });
}

export function useCloseJob(jobId) {
  const { api } = useAccount();
  return useApiMutation({
    mutationFn: () => api.post(`/jobs/${jobId}/close`),
    invalidates: [jobKeys.all],
  });
}
