import { useApiMutation, usePagedQuery } from './base.js';
import { jobKeys } from './jobs.js';
import { useAccount } from '../contexts/auth.js';

const applicationKeys = {
  all: ['applications'],
  mine: ['applications', 'mine'],
  forJob: (jobId, filter) => ['applications', 'job', jobId, filter],
};
const AFFECTED_KEYS = [applicationKeys.all, jobKeys.all];

export function useMyApplications() {
  return usePagedQuery({ queryKey: applicationKeys.mine, path: '/applications', staleTime: 0 });
}

export function useApplicants(jobId, filter) {
  return usePagedQuery({
    queryKey: applicationKeys.forJob(jobId, filter),
    path: `/jobs/${encodeURIComponent(jobId)}/applications`,
    params: { filter },
    staleTime: 0,
  });
}

export function useApplyToJob(jobId) {
  const { postOnce } = useAccount().session;
  return useApiMutation({
    mutationFn: (input) => postOnce(`/jobs/${jobId}/applications`, input),
    invalidates: AFFECTED_KEYS,
  });
}

/** `move` is accept, reject or withdraw. */
export function useMoveApplication(applicationId, move) {
  const { api } = useAccount();
  return useApiMutation({
    mutationFn: () => api.post(`/applications/${applicationId}/${move}`),
    invalidates: AFFECTED_KEYS,
  });
}
