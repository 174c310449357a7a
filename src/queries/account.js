import { useQueryClient } from '@tanstack/react-query';

import { useActionMutation, useApiMutation, useApiQuery } from './base.js';
import { useAccount } from '../contexts/auth.js';
import { useLanguageChoice } from '../contexts/language.js';

export const accountKeys = { user: ['user'], summary: ['summary'] };

export function useRequestCode() {
  const { api } = useAccount();
  return useApiMutation({ mutationFn: (email) => api.post('/auth/request', { email }) });
}

export function useVerifyCode() {
  const { api, beginSession } = useAccount();
  return useApiMutation({
    mutationFn: (input) => api.post('/auth/verify', input),
    onSuccess: beginSession,
  });
}

export function useSignOut() {
  const { api, endSession } = useAccount();
  return useActionMutation({
    // The device is wiped even when the server is unreachable; the token then lapses unused.
    mutationFn: () => Promise.allSettled([api.post('/auth/sign-out'), endSession()]),
  });
}

export function useUpdateProfile() {
  const { api, saveUser } = useAccount();
  return useApiMutation({
    mutationFn: (changes) => api.patch('/me', changes),
    onSuccess: saveUser,
  });
}

export function useDeleteAccount() {
  const { api, session, endSession } = useAccount();
  return useApiMutation({
    // The server closes the socket first, which the app would report as an expired session.
    onMutate: () => void session.socket.disconnect(),
    mutationFn: () => api.delete('/me'),
    onSuccess: endSession,
    onError: () => void session.socket.connect(),
  });
}

export function useSummary() {
  return useApiQuery({ queryKey: accountKeys.summary, path: '/me/summary', staleTime: 0 });
}

/**
 * Keeps the stored user and the interface language in step with the server. A language chosen
 * on this device is sent once there is a connection; otherwise the server's language is adopted.
 */
export function useUserSync() {
  const { api, user, saveUser } = useAccount();
  const { language, isUnsaved, adoptSavedLanguage } = useLanguageChoice();
  const queryClient = useQueryClient();

  useApiQuery({
    queryKey: [...accountKeys.user, language, isUnsaved],
    async queryFn({ signal }) {
      const savedUser = isUnsaved
        ? await api.patch('/me', { language })
        : await api.get('/me', { signal });
      // A newer choice of language aborts this run, and must not be overwritten by it.
      if (signal.aborted) return savedUser;

      saveUser(savedUser);
      adoptSavedLanguage(savedUser.language);
      if (savedUser.language !== user.language) {
        const isContentQuery = ({ queryKey }) => queryKey[0] !== accountKeys.user[0];
        queryClient.invalidateQueries({ predicate: isContentQuery });
      }
      return savedUser;
    },
    staleTime: 0,
    meta: { isMemoryOnly: true },
  });
}
